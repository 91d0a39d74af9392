import Papa from 'papaparse';

import { outsideRows } from './outsideData';

const present = (value) => (value === 'NULL' ? '' : value);

/** Northwind's 91 customers as an import file. Each code is the customerID, and all are on one route. */
export function northwindCustomersCsv({ route = 'Northwind' } = {}) {
  return Papa.unparse(
    outsideRows('northwind/customers.csv').map((customer) => ({
      code: customer.customerID,
      name: customer.companyName,
      address: [customer.address, customer.city, customer.region, customer.postalCode, customer.country]
        .filter(present)
        .join(', '),
      phone: present(customer.phone),
      route,
      terms: 'Net 30',
    })),
  );
}

/** Northwind's 77 products as an import file, untaxed. Each code is the productID. */
export function northwindItemsCsv() {
  return Papa.unparse(
    outsideRows('northwind/products.csv').map((product) => ({
      code: product.productID,
      name: product.productName,
      category: `Category ${product.categoryID}`,
      price: product.unitPrice,
      taxable: 'no',
    })),
  );
}

/** The 1,520 grocery barcodes as an import file, with the codes G1 to G1520 and a price of 1.99. */
export function groceryItemsCsv() {
  return Papa.unparse(
    outsideRows('barcodes/us-grocery.csv').map(({ barcode, name }, index) => ({
      code: `G${index + 1}`,
      barcode,
      name,
      price: '1.99',
    })),
  );
}
