/** iOS takes this margin from the print options, and Android from the document's @page rule. */
export const PAGE_MARGIN_PT = 36;
