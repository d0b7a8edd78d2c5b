import { useCallback, useRef } from 'react';
import {
  countWaitingInquiries,
  deleteInquiry,
  getInquiry,
  listInquiries,
  saveInquiry,
  setFollowedUp,
} from '../api/inquiries';
import { NOT_SENT } from '../constants/labels';
import type { Inquiry, InquiryInput, InquirySummary } from '../types/inquiries';
import { confirm } from './openSheet';
import { usePagedList, useRead, type PagedList } from './reads';
import { useWrite, type Write } from './writes';

export function useInquiryList(search: string): PagedList<InquirySummary> {
  return usePagedList(['inquiries', 'list', search], page =>
    listInquiries(search, page),
  );
}

export function useWaitingCount(): number | undefined {
  return useRead(['inquiries', 'waiting'], countWaitingInquiries);
}

export function useInquiry(id: string): Inquiry | null | undefined {
  return useRead(['inquiries', 'one', id], () => getInquiry(id));
}

export function useSaveInquiry(id: string): Write<InquiryInput, Inquiry> {
  return useWrite({
    write: (input, moment) => saveInquiry(id, input, moment),
    stale: ['inquiries'],
    cacheAs: () => ['inquiries', 'one', id],
    done: NOT_SENT,
  });
}

export function useFollowedUpMark(id: string): Write<boolean, void> {
  return useWrite({
    write: isFollowedUp => setFollowedUp(id, isFollowedUp),
    stale: ['inquiries'],
  });
}

export type AskToDelete = (
  inquiry: InquirySummary,
  onDeleted?: () => void,
) => Promise<void>;

/** The function keeps its identity, so that a list's rows need not render again. */
export function useInquiryDeletion(): AskToDelete {
  const { run } = useRef(
    useWrite({
      write: deleteInquiry,
      stale: ['inquiries'],
      deletes: true,
      done: 'Inquiry deleted',
    }),
  ).current;
  return useCallback(
    async ({ id, name, topic }, onDeleted) => {
      if (
        await confirm({
          title: 'Delete this inquiry?',
          message: `“${topic}” from ${name} will be erased. This cannot be undone.`,
        })
      ) {
        run(id, onDeleted);
      }
    },
    [run],
  );
}
