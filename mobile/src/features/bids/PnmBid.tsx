import { isCut } from '@chapter/domain/chapters/stages';
import { compareText } from '@chapter/domain/common/lists';
import type { Pnm } from '@chapter/domain/pnms/schema';
import { useState } from 'react';
import { useCan, useChapter, useRowsBy, useTable } from '@/data/hooks';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FactRow } from '@/ui/FactRow';
import { formatWhen, joinFacts } from '@/ui/format';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { bidHue } from './bid-hue';
import { MoveBidSheet } from './MoveBidSheet';
import { useBidMoves } from './use-bid-moves';

export function PnmBid({ pnm }: { pnm: Pnm }) {
  const chapter = useChapter();
  const members = useTable('members');
  const canMove = useCan('moveBids');
  const moves = useBidMoves();
  const [choosing, setChoosing] = useState(false);
  const history = [...useRowsBy('bidEvents', 'pnmId', pnm.id)].sort((a, b) =>
    compareText(b.at, a.at),
  );
  const stage = moves.stageOf(pnm);
  const { bidStages, offeredStage } = chapter;
  const awaitsOffer = !isCut(pnm) && bidStages.indexOf(stage) < bidStages.indexOf(offeredStage);

  return (
    <Section
      title="Bid"
      icon="ribbon-outline"
      link={canMove ? { label: 'Change', onPress: () => setChoosing(true) } : undefined}
    >
      <Card rows>
        <FactRow label="Bid status" value={stage} icon="ribbon" hue={bidHue(chapter, stage)} />
        {history.map(({ id, fromStage, toStage, byMemberId, at }) => (
          <Row
            key={id}
            compact
            lines={2}
            title={`${fromStage} → ${toStage}`}
            subtitle={joinFacts(members.get(byMemberId)?.displayName, formatWhen(at))}
          />
        ))}
      </Card>
      {canMove && awaitsOffer && (
        <Button label="Offer bid" variant="outline" onPress={() => moves.move(pnm, offeredStage)} />
      )}
      {choosing && <MoveBidSheet pnm={pnm} moves={moves} onClose={() => setChoosing(false)} />}
    </Section>
  );
}
