import mapValues from 'lodash/mapValues';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CALCULATOR_LIMITS, parseCalculatorInput } from '../../functions/domain/talent/index.js';
import { Content, Header, Screen } from '../components';
import { OfflineNotice } from '../features/club/SyncStatus';
import { useJunior } from '../features/club/useClub';
import { CalculatorFields, JuniorPicker } from '../features/talent/CalculatorForm';
import { CalculatorResult } from '../features/talent/CalculatorResult';

function createForm(ownJunior) {
  return {
    ownJunior,
    texts: mapValues(CALCULATOR_LIMITS, (_, field) => String(ownJunior?.[field] ?? '')),
  };
}

export function TalentCalculatorScreen({ route }) {
  const { t } = useTranslation();
  const initialJunior = useJunior(route.params?.juniorId);
  const [{ texts, ownJunior }, setForm] = useState(() => createForm(initialJunior));
  const { junior, invalidFields } = parseCalculatorInput(texts);

  // Edited values no longer describe the picked junior.
  const changeField = (field, text) =>
    setForm((form) => ({ ownJunior: null, texts: { ...form.texts, [field]: text } }));

  return (
    <Screen testID="talent-calculator-screen">
      <Header title={t('talent.calculator.title')} />
      <Content keyboardDismissMode="on-drag">
        <OfflineNotice />
        <JuniorPicker
          selectedJunior={ownJunior}
          onSelect={(picked) => setForm(createForm(picked))}
        />
        <CalculatorFields texts={texts} invalidFields={invalidFields} onChange={changeField} />
        <CalculatorResult junior={junior} ownJunior={ownJunior} />
      </Content>
    </Screen>
  );
}
