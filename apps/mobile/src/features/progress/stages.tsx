import { GARDEN_STEP_XP, PLANT_STAGES, STAGE_XP, type Plant } from '@devotional/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatXp, STAGE_NAMES } from '../../shared/plant-words';
import { Card } from '../../ui/card';
import { DoneMark } from '../../ui/done-mark';
import { describeGarden } from '../../ui/plant/garden';
import { Ground, PlantDrawing } from '../../ui/plant/plant-drawing';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

export function Stages({ plant, scores }: { plant: Plant; scores: boolean }): ReactElement {
  const reached = PLANT_STAGES.indexOf(plant.stage);
  return (
    <Stack>
      <Text preset="heading">How your plant grows</Text>
      <Card>
        {PLANT_STAGES.map((stage, index) => (
          <Inline key={stage} gap="md" wrap>
            <View style={{ width: 52, height: 52 }}>
              <Ground />
              <View style={StyleSheet.absoluteFill}>
                <PlantDrawing stage={stage} />
              </View>
            </View>
            <View style={{ flexGrow: 1 }}>
              <Text preset="strong">{STAGE_NAMES[stage]}</Text>
              {scores && <Text preset="caption">{`From ${formatXp(STAGE_XP[stage])}`}</Text>}
            </View>
            {index <= reached && <DoneMark label={index === reached ? 'Now' : 'Grown'} />}
          </Inline>
        ))}
        <Text colour="muted">
          {`It never wilts. After the tree, ${scores ? `each further ${formatXp(GARDEN_STEP_XP)}` : 'your practice'} brings something new to the garden.`}
        </Text>
        {plant.gardenAdditions > 0 && <Text>{`Yours has ${describeGarden(plant.gardenAdditions)}.`}</Text>}
      </Card>
    </Stack>
  );
}
