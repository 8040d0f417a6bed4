import Svg, { Circle, Path } from 'react-native-svg';

// Lucide has no football and no goal frame. These follow its grid and take its props.

function Glyph({ size, color, children, ...props }) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      stroke={color}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...props}
    >
      {children}
    </Svg>
  );
}

export function Football(props) {
  return (
    <Glyph {...props}>
      <Circle cx={12} cy={12} r={10} />
      <Path d="M12 8.4l3.4 2.5-1.3 4H9.9l-1.3-4z" fill={props.color} />
      <Path
        d="M12 8V2.5M15.5 10.9l5.5-1.8M14.2 15l3.4 4.7M9.8 15l-3.4 4.7M8.5 10.9L3 9.1"
        strokeWidth={1.5}
      />
    </Glyph>
  );
}

export function GoalFrame(props) {
  return (
    <Glyph {...props}>
      <Path d="M2 19V6h20v13" />
      <Path d="M7 6v13M12 6v13M17 6v13M2 10.5h20M2 15h20" strokeWidth={0.75} />
    </Glyph>
  );
}
