import { Card } from '../../components/Card.jsx';
import { LineLabel } from '../minutes/document/LineLabel.jsx';
import { SourceButton } from '../minutes/SourceButton.jsx';
import { getSectionIcon } from './sectionIcons.js';

export function SectionCard({ section, rows, language, contentClassName = 'px-4 pb-4', children }) {
  const segmentIds = [...new Set(rows.flat().flatMap((cell) => cell.segmentIds))];
  return (
    <Card contentClassName={contentClassName}>
      <LineLabel
        icon={getSectionIcon(section.key)}
        color="accentText"
        role="heading"
        label={section.label[language]}
      >
        <SourceButton segmentIds={segmentIds} />
      </LineLabel>
      {children}
    </Card>
  );
}
