import blueprint from '@/content/data/blueprint.json';
import { unique } from '@/lib/lists';
import { DOMAINS, type Domain, FORM_IDS, type FormId, type Question } from '@/types/content';

import { outside } from './measures';

export type Forms = Record<FormId, string[]>;

/** The blueprint's counts add up to 135, so they also fix a form's length. */
function layoutFaults(form: Question[]): string[] {
  const place = ({ domain }: Question): number => DOMAINS.indexOf(domain);
  return [
    ...form.flatMap((question, index) => {
      const before = form[index - 1];
      return before && place(before) > place(question)
        ? [`${question.id} follows ${before.id}, out of the official order`]
        : [];
    }),
    ...DOMAINS.flatMap((domain) => {
      const count = form.filter((question) => question.domain === domain).length;
      return outside(`the ${domain} count`, count, blueprint.domains[domain].examCount);
    }),
  ];
}

function sharingFaults(forms: Forms): string[] {
  const uses = FORM_IDS.flatMap((form) => forms[form].map((id) => ({ form, id })));
  return uses.flatMap((use) => {
    const first = uses.find(({ id }) => id === use.id) ?? use;
    return first === use ? [] : [`Form ${use.form}: ${use.id} is already in Form ${first.form}`];
  });
}

/** Scores on different forms can be compared only while the forms are alike. */
function balanceFaults(domain: Domain, forms: Question[][]): string[] {
  const traits = forms.map((form) =>
    form
      .filter((question) => question.domain === domain)
      .flatMap(({ difficulty, topic }) => [`difficulty ${difficulty}`, `topic ${topic}`]),
  );
  return unique(traits.flat()).flatMap((trait) => {
    const counts = traits.map((inForm) => inForm.filter((other) => other === trait).length);
    return Math.max(...counts) - Math.min(...counts) > 1
      ? [`Forms: the ${domain} counts of ${trait} are ${counts.join(', ')}, more than 1 apart`]
      : [];
  });
}

export function formFaults(forms: Forms, questions: Question[]): string[] {
  const byId = new Map(questions.map((question) => [question.id, question]));
  const asked = (form: FormId): Question[] => forms[form].flatMap((id) => byId.get(id) ?? []);
  return [
    ...FORM_IDS.flatMap((form) =>
      [
        ...forms[form].filter((id) => !byId.has(id)).map((id) => `${id} is not in the bank`),
        ...forms[form].filter((id) => byId.get(id)?.free).map((id) => `${id} is free`),
        ...layoutFaults(asked(form)),
      ].map((fault) => `Form ${form}: ${fault}`),
    ),
    ...sharingFaults(forms),
    ...DOMAINS.flatMap((domain) => balanceFaults(domain, FORM_IDS.map(asked))),
  ];
}
