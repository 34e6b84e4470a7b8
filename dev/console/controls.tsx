import { useState, useTransition, type PropsWithChildren } from 'react';

// The console is plain HTML, styled by public/console.css.

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Row({ children }: PropsWithChildren) {
  return <div className="row">{children}</div>;
}

interface ActionProps {
  label: string;
  detail?: string;
  run: () => unknown;
}

/** A button that is busy while its work runs, and shows why it failed. */
export function Action({ label, detail, run }: ActionProps) {
  const [isRunning, startRunning] = useTransition();
  const [failure, setFailure] = useState('');
  const attempt = async () => {
    try {
      await run();
      setFailure('');
    } catch (error) {
      setFailure(String(error));
    }
  };
  return (
    <>
      <button disabled={isRunning} onClick={() => startRunning(attempt)}>
        {label} {detail && <small>{detail}</small>}
      </button>
      {failure && <p role="alert">{failure}</p>}
    </>
  );
}

interface ChoiceProps<Option> {
  label: string;
  options: readonly Option[];
  value: Option | undefined;
  onChange: (option: Option) => void;
}

export function Choice<Option extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Option>) {
  return (
    <fieldset className="row">
      <legend>{label}</legend>
      {options.map((option) => (
        <button key={option} aria-pressed={option === value} onClick={() => onChange(option)}>
          {option}
        </button>
      ))}
    </fieldset>
  );
}
