import { useState, type ReactElement } from 'react';
import { Bar } from './Bar';
import { Card } from './layout';
import { Txt } from './Txt';

export interface Step {
  label: string;
  fraction: number;
}

export interface Stepper {
  step: Step | null;
  /** Shows `label` with a bar for as long as `work` runs. */
  during<T>(label: string, work: (onProgress: (fraction: number) => void) => Promise<T>): Promise<T>;
}

export function useStepper(): Stepper {
  const [step, setStep] = useState<Step | null>(null);
  return {
    step,
    async during(label, work) {
      setStep({ label, fraction: 0.02 });
      try {
        return await work((fraction) => setStep({ label, fraction }));
      } finally {
        setStep(null);
      }
    },
  };
}

export function Progress({ step }: { step: Step }): ReactElement {
  return (
    <Card gap={8}>
      <Txt variant="strong" aria-live="polite">
        {step.label}
      </Txt>
      <Bar name={step.label} percent={Math.round(step.fraction * 100)} />
    </Card>
  );
}
