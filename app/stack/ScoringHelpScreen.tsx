import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { BackButton, Header } from '@/components/Header';
import { GateRules, ReleaseCheckRules } from '@/components/scoringHelp/gateRules';
import { LevelRules, ScoreRules } from '@/components/scoringHelp/impactRules';
import { Screen } from '@/components/Screen';

export function ScoringHelpScreen(): ReactElement {
  return (
    <Screen header={<Header title="How scores and gates work" leading={<BackButton />} />}>
      <ScrollView>
        <ScoreRules />
        <LevelRules />
        <GateRules />
        <ReleaseCheckRules />
      </ScrollView>
    </Screen>
  );
}
