import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Choice, ChoiceGroup } from '@/components/ui/Choice';
import { Icon } from '@/components/ui/Icon';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import type { AppStore } from '@/store/create-store';
import { launchApp } from '@/store/lifecycle';
import { colors, radii } from '@/theme';

import { COMMAND_GROUPS, type DevCommand } from './dev-commands';
import { getSimulatedDate, loadScenario } from './dev-session';
import { SCENARIO_GROUPS } from './scenarios';

function createScenarioCommand(name: string): DevCommand {
  return async (store) => {
    await loadScenario(name);
    await store.dispatch(launchApp());
  };
}

const GROUPS: [title: string, commands: [label: string, command: DevCommand][]][] = [
  ...Object.entries(COMMAND_GROUPS).map(([title, commands]): (typeof GROUPS)[number] => [
    title,
    Object.entries(commands),
  ]),
  ...Object.entries(SCENARIO_GROUPS).map(([title, scenarios]): (typeof GROUPS)[number] => [
    `Scenarios: ${title.toLowerCase()}`,
    Object.keys(scenarios).map((name) => [name, createScenarioCommand(name)]),
  ]),
];

export function DevPanel({ store }: { store: AppStore }): ReactElement {
  const [openedOn, setOpenedOn] = useState<string | null>(null);

  function runCommand(command: DevCommand): void {
    setOpenedOn(null);
    void command(store);
  }

  return (
    <SafeAreaProvider style={styles.overlay}>
      <Touchable
        label="Open dev panel"
        onPress={() => setOpenedOn(getSimulatedDate())}
        style={styles.handle}
      >
        <Icon name="construct" size={12} />
      </Touchable>
      {openedOn && (
        <Sheet title={`Dev · ${openedOn}`} onClose={() => setOpenedOn(null)}>
          {GROUPS.map(([title, commands]) => (
            <Fragment key={title}>
              <SectionHeading title={title} />
              <ChoiceGroup>
                {commands.map(([label, command]) => (
                  <Choice key={label} text={label} onPress={() => runCommand(command)} />
                ))}
              </ChoiceGroup>
            </Fragment>
          ))}
        </Sheet>
      )}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  // It fits in the page gutter, so it covers no control.
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 18,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.control,
    borderBottomLeftRadius: radii.control,
    backgroundColor: colors.border,
  },
});
