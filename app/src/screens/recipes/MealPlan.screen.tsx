import { CIRRHOSIS_ADVICE } from '@content/recipes/guide';
import { MEAL_PLAN_INTRODUCTION } from '@content/recipes/mealPlan';
import { useState, type ReactElement } from 'react';

import { Card } from '@/components/Card';
import { PeriodStepper } from '@/components/fields/PeriodStepper';
import { Footnote } from '@/components/Footnote';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ListGroup, Separator } from '@/components/ListGroup';
import { Text } from '@/components/Text';
import { addDays } from '@/domain/dates/localDate';
import { getMealPlanDay, listDayTotals } from '@/domain/recipes/mealPlan';
import { getRecipe } from '@/domain/recipes/recipeQueries';
import { useToday } from '@/stores/clock';

import { RecipeRow } from './components/RecipeRow';
import { ValueGrid } from './components/ValueGrid';

export function MealPlanScreen(): ReactElement {
  const today = useToday();
  const [date, setDate] = useState(today);
  const day = getMealPlanDay(date);

  return (
    <Screen header={<Header title="A week of meals" />}>
      <Card>
        <PeriodStepper
          periodName="day"
          hasNext
          onStep={(direction) => setDate(addDays(date, direction))}
        >
          <Text variant="heading" role="heading" aria-live="polite" maxFontSizeMultiplier={1.3}>
            {day.weekday}
          </Text>
        </PeriodStepper>
        <Separator />
        <ValueGrid values={listDayTotals(day)} />
      </Card>
      <ListGroup>
        {day.meals.flatMap(({ label, recipeIds }) =>
          recipeIds.map((recipeId, index) => (
            <RecipeRow
              key={recipeId}
              recipe={getRecipe(recipeId)}
              label={index === 0 ? label : `With ${label.toLowerCase()}`}
            />
          )),
        )}
      </ListGroup>
      <Footnote>{`${MEAL_PLAN_INTRODUCTION} ${CIRRHOSIS_ADVICE}`}</Footnote>
    </Screen>
  );
}
