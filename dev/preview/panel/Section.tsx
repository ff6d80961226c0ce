import type { ReactNode } from 'react';

interface SectionProps {
  title: string;
  detail?: string;
  children: ReactNode;
}

export function Section({ title, detail, children }: SectionProps) {
  return (
    <section aria-label={title}>
      <div className="row">
        <h2>{title}</h2>
        <p>{detail}</p>
      </div>
      {children}
    </section>
  );
}
