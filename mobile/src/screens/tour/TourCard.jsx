import { useTranslation } from 'react-i18next';
import { IllustratedPage } from '../../components/IllustratedPage.jsx';
import { ExportDrawing, ProjectDrawing, RecordDrawing, ReviewDrawing } from './TourDrawings.jsx';

const DRAWINGS = {
  project: ProjectDrawing,
  record: RecordDrawing,
  review: ReviewDrawing,
  export: ExportDrawing,
};

export const TOUR_STEPS = Object.keys(DRAWINGS);

export function TourCard({ step }) {
  const { t } = useTranslation();
  return (
    <IllustratedPage
      drawing={DRAWINGS[step]}
      titleKey={`tour.${step}.title`}
      message={t(`tour.${step}.message`)}
    />
  );
}
