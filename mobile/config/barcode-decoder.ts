// Phones decode barcodes natively and need no set-up.
export {};
