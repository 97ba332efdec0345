import { View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { IconCircle } from '#components/Icon';
import { memberName } from '#components/plan/words';
import { Caption, Text } from '#components/Text';
import { useSession } from '#hooks/useSession';
import { useText } from '#hooks/useText';
import { confirm } from '#services/feedback';
import { layout } from '#styles/layout';
import { size } from '#styles/theme';

export function Members({ trip, onRemove }) {
  const t = useText();
  const { user } = useSession();

  async function remove(member) {
    const name = memberName(member);
    const question = { title: t('together.remove.question', { name }), body: t('together.remove.body') };
    if (await confirm({ ...question, action: t('together.remove.action'), danger: true }))
      await onRemove(member.user_id);
  }

  return (
    <Card tone="success">
      <Text variant="strong" level={3}>
        {t('together.members')}
      </Text>
      {trip.members.map((member) => {
        const [isOwner, isMe] = [trip.user_id, user.id].map((id) => id === member.user_id);
        const hint = [isOwner && t('together.owner'), isMe && t('together.you')].filter(Boolean).join(' · ');
        return (
          <View key={member.user_id} style={layout.row}>
            <IconCircle name={isOwner ? 'account-star-outline' : 'account-outline'} size={size.touch} />
            <View style={layout.fill}>
              <Text>{memberName(member)}</Text>
              {hint ? <Caption>{hint}</Caption> : null}
            </View>
            {onRemove && !isMe && (
              <Button
                small
                kind="text"
                label={t('together.remove.label', { name: memberName(member) })}
                onPress={() => remove(member)}
              >
                {t('together.remove.action')}
              </Button>
            )}
          </View>
        );
      })}
    </Card>
  );
}
