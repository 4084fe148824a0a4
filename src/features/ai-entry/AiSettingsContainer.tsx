import type { ReactElement } from 'react';
import { Loaded } from '../../components/states';
import { useAiSetup } from '../../context/ai';
import { useSnapshot } from '../../context/queries';
import { loadAiSetup } from '../../services/aiEntry';
import { AiSettingsForm } from './AiSettingsForm';

export function AiSettingsContainer(): ReactElement {
  const start = useSnapshot(loadAiSetup);
  const live = useAiSetup().data;
  return (
    <Loaded query={start}>{(initial) => <AiSettingsForm initial={initial.settings} setup={live ?? initial} />}</Loaded>
  );
}
