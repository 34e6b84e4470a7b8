import { Button, Row } from '../../design';
import { useAnswer } from './useAnswer';

interface AnswerButtonsProps {
  inviteId: string;
  /** The sender's. */
  name: string;
  compact?: boolean;
}

export function AnswerButtons({ inviteId, name, compact }: AnswerButtonsProps) {
  const { accept, decline } = useAnswer(inviteId, name);
  return (
    <Row gap="xs">
      <Button {...decline} variant="tonal" compact={compact} flex />
      <Button {...accept} compact={compact} flex />
    </Row>
  );
}
