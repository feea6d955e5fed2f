import { useRuntime } from '@/runtime/context';
import { Action, Actions, Note, Section } from '../panel/parts';
import { buildSampleCsv, SAMPLE_EXPORTS } from './sampleExports';

export function ImportsSection() {
  const { calendar, services } = useRuntime();
  return (
    <Section title="Other apps' exports">
      <Note>
        Saves four invented weeks. Choose the file in Settings › Export and import. The weights are
        in pounds.
      </Note>
      <Actions>
        {SAMPLE_EXPORTS.map((sample) => (
          <Action
            key={sample.label}
            label={sample.label}
            onPress={() =>
              services.files.share({
                name: sample.fileName,
                mimeType: 'text/csv',
                chunks: [buildSampleCsv(sample, calendar.today())],
              })
            }
          />
        ))}
      </Actions>
    </Section>
  );
}
