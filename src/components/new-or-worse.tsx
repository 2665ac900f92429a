import { type ReactNode, useState } from 'react';

import { type Circumstances, signsOf, type Symptom } from '@/models/warning-signs';

import { AdviceNotice } from './advice-notice';
import { ChooseOne } from './choices';

interface Props {
  symptom: Symptom;
  name: string;
  value: boolean | undefined;
  onChange(isNew: boolean): void;
  circumstances: Circumstances;
}

const ANSWERS = { yes: 'New or worse', no: 'Same as before' };

/** Asked of a symptom that may be long-standing. The advice appears right under the answer. */
export function NewOrWorseQuestion({
  symptom,
  name,
  value,
  onChange,
  circumstances,
}: Props): ReactNode {
  const [answered, setAnswered] = useState(false);
  return (
    <>
      <ChooseOne
        label={`${name}: is this new or getting worse?`}
        options={ANSWERS}
        value={value === undefined ? null : value ? 'yes' : 'no'}
        onChange={(answer) => {
          setAnswered(true);
          onChange(answer === 'yes');
        }}
      />
      <AdviceNotice answersTap={answered} signs={signsOf({ [symptom]: value }, circumstances)} />
    </>
  );
}
