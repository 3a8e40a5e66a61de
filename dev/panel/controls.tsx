import type { ReactElement, ReactNode } from 'react';

import { fetchSamplePhoto, SAMPLE_PHOTOS } from '../samples/samplePhotos';

export function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section className="group" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface ChoiceProps<Value> {
  label: string;
  /** The text of each value. */
  options: Record<string & Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export function Choice<Value extends string>(props: ChoiceProps<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  return (
    <div className="setting">
      <span>{label}</span>
      <div className="choice" role="group" aria-label={label}>
        {(Object.keys(options) as Value[]).map((option) => (
          <button key={option} aria-pressed={option === value} onClick={() => onChange(option)}>
            {options[option]}
          </button>
        ))}
      </div>
    </div>
  );
}

export function SampleButtons({ onSelect }: { onSelect(file: Blob): void }): ReactElement {
  return (
    <div className="samples">
      {SAMPLE_PHOTOS.map((photo) => (
        <button key={photo.name} onClick={() => void fetchSamplePhoto(photo).then(onSelect)}>
          <img src={photo.uri} alt={photo.name} title={photo.name} />
        </button>
      ))}
    </div>
  );
}
