import { useState, type ReactElement } from 'react';
import { HomeContainer } from '../features/home/HomeContainer';
import { later } from './later';

const AiSheet = later.component((screens) => screens.AiSheet);

export function HomeTab(): ReactElement {
  const [aiOpen, setAiOpen] = useState(false);
  return (
    <>
      <HomeContainer onAiEntry={() => setAiOpen(true)} />
      {aiOpen && <AiSheet onClose={() => setAiOpen(false)} />}
    </>
  );
}
