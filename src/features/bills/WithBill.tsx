import type { ReactElement, ReactNode } from 'react';
import { Loaded } from '../../components/states';
import { useBill } from '../../context/bills';
import { useSnapshot } from '../../context/queries';
import { loadBill, type BillDetails } from '../../services/billDetail';
import { BillGone } from './BillGone';

interface WithBillProps {
  id: string;
  /** A form's fields start from `opened` and hold still. The figures around them come from `live`. */
  children: (live: BillDetails, opened: BillDetails) => ReactNode;
}

export function WithBill({ id, children }: WithBillProps): ReactElement {
  const start = useSnapshot((ports) => loadBill(ports, id));
  const { data, isFetchedAfterMount } = useBill(id);
  return (
    <Loaded query={start}>
      {(opened) => (opened ? children((isFetchedAfterMount && data) || opened, opened) : <BillGone />)}
    </Loaded>
  );
}
