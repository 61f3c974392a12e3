export const purchases = {
  'request.is.draft': '{{number}} is still a draft. It has to be submitted first.',
  'request.is.submitted':
    '{{number}} is waiting for approval. Wait for the decision, or withdraw it to change it.',
  'request.is.approved':
    '{{number}} is already approved. It can now be ordered, or rejected by an approver.',
  'request.is.rejected': '{{number}} was rejected. Copy it to ask again.',
  'request.is.ordered': '{{number}} already has an order. Open that order to change or cancel it.',
  'order.is.draft': '{{number}} is still a draft. It has to be sent first.',
  'order.is.awaiting_approval':
    '{{number}} is waiting for approval, and goes out once it is approved.',
  'order.is.sent':
    '{{number}} has been sent, and nothing has arrived yet. Receive it, or cancel it and order again.',
  'order.is.partially_received':
    'Part of {{number}} has arrived. Receive the rest, or close it short.',
  'order.is.received': '{{number}} has been received in full. To send goods back, record a return.',
  'order.is.cancelled': '{{number}} was cancelled. Make a new order instead.',
  'order.is.closed_short': '{{number}} was closed short. Make a new order for the rest.',
  'order.is.posting_reversed':
    '{{number}} is closed, and its posting was reversed. Finance can post it again.',
  notYourRequest: 'Only the requester can do this. Copy the request to make one of your own.',
  notYoursToDecide:
    "Another of the department's approvers, or an administrator, has to decide this.",
  noEstimate: 'The estimate must be above 0. Enter what the items are likely to cost.',
  noTotal: "An order's total must be above 0. Enter the prices.",
  noSupplierAddress: 'This supplier has no e-mail address. Add one, or print the order.',
  futureDate: 'This date is in the future. Record it on the day that it happens.',
  returnBeforeDelivery: 'Choose a date on or after the last delivery, {{date, day}}.',
  noQuantity: 'Enter a quantity for at least one line.',
  notOnOrder: "This line isn't on the order.",
  lineTwice: 'This line is given twice. Give it once, with the whole quantity.',
  'tooMuch.receipt':
    'At most {{limit, quantity}} of {{name}} can still be received. Make a new order for any more.',
  'tooMuch.return':
    'At most {{limit, quantity}} of {{name}} can be returned: that is what was received and kept.',
  restedOn: 'Later entries rest on this one. Reverse them first: {{numbers}}.',
  receiptEntryStands:
    'The receipt entry still stands. Reverse it too, to change the account or department.',
  nothingToReorder:
    'Nothing to reorder: enough is in stock, requested, in your drafts or on order.',
  restock: 'Restocking',

  'entry.receipt': 'Goods received, {{number}}',
  'entry.return': 'Goods returned, {{number}}',

  'notice.needsYou': '{{number}} needs your approval',
  'notice.approved': '{{number}} was approved',
  'notice.rejected': '{{number}} was rejected',
  'notice.toOrder': '{{number}} is ready to order',
  'notice.ordered': '{{number}} has been ordered',
  'notice.partlyArrived': 'Part of {{number}} has arrived',
  'notice.arrived': '{{number}} has arrived',
  'notice.cancelled': 'The order for {{number}} was cancelled',
  'notice.closed_short': "The rest of {{number}} won't be delivered",
  'detail.by': '{{name}} · {{total, money}}',
  'detail.note': '{{name}}: {{note}}',
  'detail.estimate': 'Estimated at {{total, money}}',
  'detail.purpose': '{{purpose}}',

  'log.approved': 'Approved {{number}} for {{total, money}}',
  'log.self_approved': 'Approved their own request {{number}} for {{total, money}}',
  'log.auto_approved': 'Submitted {{number}} for {{total, money}}, within the approval threshold',
  'log.rejected': 'Rejected {{number}} for {{total, money}}',
  'log.orderDrafted': 'Drafted {{number}} for {{total, money}}',
  'log.orderChanged': 'Changed {{number}}',
  'log.sent': 'Sent {{number}} for {{total, money}}',
  'log.cancelled': 'Cancelled {{number}}',
  'log.closed_short': 'Closed {{number}} short',
  'log.receipt': 'Received {{value, money}} of {{order}} as {{number}}',
  'log.return': 'Returned {{value, money}} of {{order}} as {{number}}',
  'log.postedAgain': 'Posted {{number}} again',

  'document.subject': 'Purchase order {{number}} from {{institution}}',
  'document.title': 'Purchase order {{number}}',
  'document.dated': 'Ordered on {{date, day}}',
  'document.draft': 'Draft: not yet an order',
  'document.cancelled': 'Cancelled',
  'document.supplier': 'Supplier',
  'document.deliverTo': 'Deliver to',
  'document.deliverBy': 'Deliver by',
  'document.note': 'Note',
  'document.item': 'Item',
  'document.sku': 'Our SKU',
  'document.quantity': 'Quantity',
  'document.price': 'Unit price',
  'document.value': 'Value',
  'document.total': 'Total ({{currency}})',
  'document.terms':
    'Prices include tax. Please quote {{number}} on your delivery note and invoice.',

  'report.title': 'Goods received, not yet posted',
  'report.asOf': 'As of {{date, day}}',
  'report.order': 'Order',
  'report.account': 'Expense account',
  'report.lastDelivery': 'Last delivery',
  'report.total': 'Total',
};
