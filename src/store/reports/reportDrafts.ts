import { Mutex } from 'async-mutex';
import { parseISO } from 'date-fns/parseISO';
import { createStore } from 'zustand/vanilla';
import { validateDraft } from '../../utils/formats/report/validateDraft';
import { reportTextSchema, type ReportItem, type ReportText } from '../../utils/formats/report/Report';
import { DRAFT_FORMAT, TEXT_FIELDS, type ReportDraft } from '../../utils/formats/report/ReportDraft';
import { createMirroredRecords } from '../../utils/storage/MirroredRecords';
import type { Store } from '../Store';
import type { ReportDependencies } from './ReportDependencies';
import type { ReportsStore } from './reports';

interface DraftsState {
  /** One for each report with unsaved changes, and at most one for a new report. */
  readonly drafts: readonly ReportDraft[];
}

interface DraftsActions {
  load(): Promise<void>;
  /** Adds `captureIds` to the unsaved new report, creating it if necessary, and returns its ID. */
  beginDraft(captureIds: readonly string[]): string;
  /** Returns the ID of the unsaved new report, if it has any content. */
  getUnsavedReportId(): string | undefined;
  /** Returns the draft for `id`, falling back to the saved report and then to the defaults. */
  getForm(id: string): ReportDraft;
  updateDraft(id: string, changes: Partial<ReportText>): void;
  addCaptures(id: string, captureIds: readonly string[]): void;
  /** Moves the items and comments of draft `newId` to the draft of `savedId`. */
  transferItems(newId: string, savedId: string): void;
  setComment(id: string, captureId: string, comment: string): void;
  moveItem(id: string, from: number, to: number): void;
  removeItem(id: string, captureId: string): void;
  discardDraft(id: string): Promise<void>;
  /** Resolves to true if the report was saved. Keeps the draft otherwise. */
  saveDraft(id: string): Promise<boolean>;
  removeCapture(captureId: string): Promise<void>;
}

export type ReportDraftsStore = Store<DraftsState, DraftsActions>;

function createItems(captureIds: readonly string[]): ReportItem[] {
  return captureIds.map((captureId) => ({ captureId, comment: '' }));
}

/** Deduplicates `items` by `captureId`, keeping the first index and joining the comments. */
function mergeItems(items: readonly ReportItem[]): ReportItem[] {
  const comments = new Map<string, string>();
  for (const { captureId, comment } of items) {
    comments.set(captureId, [comments.get(captureId), comment].filter(Boolean).join('\n'));
  }
  return Array.from(comments, ([captureId, comment]) => ({ captureId, comment }));
}

function excludeItem(items: readonly ReportItem[], captureId: string): ReportItem[] {
  return items.filter((item) => item.captureId !== captureId);
}

export function createReportDraftsStore(
  dependencies: ReportDependencies,
  reports: ReportsStore,
): ReportDraftsStore {
  const { services, settings, notices } = dependencies;
  const { files, records, phone } = services;
  const repository = createMirroredRecords({ files, records, name: 'report-drafts', format: DRAFT_FORMAT });
  const store = createStore<DraftsState>(() => ({ drafts: [] }));
  const writeMutex = new Mutex();
  const findDraft = (id: string): ReportDraft | undefined =>
    store.getState().drafts.find((draft) => draft.id === id);

  /** Updates the state synchronously, then persists `draft` unless a newer one has replaced it. */
  function setDraft(id: string, draft: ReportDraft | undefined): Promise<void> {
    const others = store.getState().drafts.filter((other) => other.id !== id);
    store.setState({ drafts: draft ? [...others, draft] : others });
    return writeMutex.runExclusive(async () => {
      if (findDraft(id) === draft) await (draft ? repository.save(draft) : repository.remove(id));
    });
  }

  function createInitialDraft(id: string): ReportDraft {
    const { format } = settings.getState();
    const saved = reports.findReport(id);
    const text = saved
      ? { ...reportTextSchema.parse(saved), date: format.date(parseISO(saved.date)) }
      : {
          title: format.t('reports.defaultTitle'),
          client: '',
          site: '',
          inspector: reports.getState().reports.find(({ inspector }) => inspector)?.inspector ?? '',
          date: format.date(phone.now()),
          items: [],
        };
    return { version: 1, id, edited: false, ...text };
  }

  const getForm: DraftsActions['getForm'] = (id) => findDraft(id) ?? createInitialDraft(id);
  const discardDraft: DraftsActions['discardDraft'] = (id) =>
    setDraft(id, undefined).catch(notices.showError);
  const updateDraft: DraftsActions['updateDraft'] = (id, changes) =>
    void setDraft(id, { ...getForm(id), ...changes, edited: true }).catch(notices.showError);
  const addItems = (id: string, items: readonly ReportItem[]): void =>
    updateDraft(id, { items: mergeItems([...getForm(id).items, ...items]) });
  const findNewReportDraft = (): ReportDraft | undefined =>
    store.getState().drafts.find(({ id }) => !reports.findReport(id));

  return {
    ...store,
    getForm,
    updateDraft,
    discardDraft,
    load: () => repository.load().then(({ values }) => store.setState({ drafts: values }), notices.showError),
    addCaptures: (id, captureIds) => addItems(id, createItems(captureIds)),
    removeItem: (id, captureId) => updateDraft(id, { items: excludeItem(getForm(id).items, captureId) }),
    setComment: (id, captureId, comment) =>
      updateDraft(id, {
        items: getForm(id).items.map((item) =>
          item.captureId === captureId ? { captureId, comment } : item,
        ),
      }),

    moveItem(id, from, to) {
      const items = [...getForm(id).items];
      items.splice(to, 0, ...items.splice(from, 1));
      updateDraft(id, { items });
    },

    transferItems(newId, savedId) {
      const draft = getForm(newId);
      addItems(savedId, draft.items);
      const initial = createInitialDraft(newId);
      const edited = TEXT_FIELDS.some((field) => draft[field] !== initial[field]);
      setDraft(newId, { ...draft, items: [], edited }).catch(notices.showError);
    },

    getUnsavedReportId() {
      const draft = findNewReportDraft();
      return draft && (draft.edited || draft.items.length > 0) ? draft.id : undefined;
    },

    beginDraft(captureIds) {
      const existing = findNewReportDraft();
      const draft = existing?.edited ? existing : createInitialDraft(existing?.id ?? phone.newId());
      setDraft(draft.id, { ...draft, items: mergeItems([...draft.items, ...createItems(captureIds)]) }).catch(
        notices.showError,
      );
      return draft.id;
    },

    async saveDraft(id) {
      const { text } = validateDraft(getForm(id), settings.getState().format);
      if (!text) return false;
      try {
        await reports.saveText(id, text);
      } catch (error) {
        notices.showError(error);
        return false;
      }
      await discardDraft(id);
      return true;
    },

    async removeCapture(captureId) {
      const affectedDrafts = store
        .getState()
        .drafts.filter(({ items }) => items.some((item) => item.captureId === captureId));
      await Promise.all(
        affectedDrafts.map((draft) =>
          setDraft(draft.id, { ...draft, items: excludeItem(draft.items, captureId) }),
        ),
      );
    },
  };
}
