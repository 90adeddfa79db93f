import {useState} from 'react';

import {buildRecentRange} from '../../domain/reports/reportRange';
import {
  NETWORK_SECTION_IDS,
  SECTION_IDS,
} from '../../domain/reports/reportSections';

// `dayCount` is null for a custom range.
const INITIAL_FORM = {
  dayCount: 7,
  customRange: null,
  networkId: null,
  sections: SECTION_IDS,
};

/** Returns the report's `options` at the time `now`, and the functions that change them. */
export const useReportForm = now => {
  const [form, setForm] = useState(INITIAL_FORM);
  const {dayCount, customRange, networkId, sections} = form;
  const range =
    dayCount === null ? customRange : buildRecentRange(dayCount, now);
  const updateForm = changes => setForm(current => ({...current, ...changes}));

  // A report on one network is for someone else, so personal sections start unticked.
  const setNetworkId = id => {
    if (id !== networkId) {
      const networkSections = sections.filter(section =>
        NETWORK_SECTION_IDS.includes(section),
      );
      updateForm({
        networkId: id,
        sections: id === null ? sections : networkSections,
      });
    }
  };

  return {
    options: {...range, networkId, sections},
    dayCount,
    setDayCount: count => updateForm({dayCount: count, customRange: range}),
    setCustomRange: newRange =>
      updateForm({dayCount: null, customRange: newRange}),
    setNetworkId,
    setSections: ids => updateForm({sections: ids}),
  };
};
