// Invented people. Each row is the ID, full name, position, department and approver's ID.
const FERNHILL_ROWS = [
  ["priya", "Priya Nair", "Managing director", "Management", ""],
  ["maya", "Maya Lindqvist", "Design lead", "Design", "priya"],
  ["amara", "Amara Okafor", "Product designer", "Design", "maya"],
  ["ben", "Ben Carter", "Illustrator", "Design", "maya"],
  ["linh", "Linh Đặng", "Motion designer", "Design", "maya"],
  ["noor", "Noor Haddad", "UX researcher", "Design", "maya"],
  ["lukasz", "Łukasz Wójcik", "Engineering lead", "Engineering", "priya"],
  ["hana", "Hana Sato", "Backend engineer", "Engineering", "lukasz"],
  ["soren", "Søren Holm", "Mobile engineer", "Engineering", "lukasz"],
  ["ravi", "Ravi Menon", "Frontend engineer", "Engineering", "lukasz"],
  ["zoe", "Zoë Martin", "QA engineer", "Engineering", "lukasz"],
  ["kwame", "Kwame Mensah", "Platform engineer", "Engineering", "lukasz"],
  ["yuna", "Yuna Park", "Data analyst", "Engineering", "lukasz"],
  ["oliver", "Oliver Grant", "Sales lead", "Sales", "priya"],
  ["chloe", "Chloé Dubois", "Account manager", "Sales", "oliver"],
  ["tom", "Tom Becker", "Account executive", "Sales", "oliver"],
  ["sofia", "Sofia Rossi", "Partnerships manager", "Sales", "oliver"],
  ["sean", "Sean O'Neill", "Sales associate", "Sales", "oliver"],
  ["ines", "Inês Carvalho", "Support lead", "Support", "priya"],
  ["jose", "José Álvarez", "Support specialist", "Support", "ines"],
  ["fatima", "Fatima Zahra", "Support specialist", "Support", "ines"],
  ["wei", "Wei Chen", "Technical writer", "Support", "ines"],
  ["daniel", "Daniel Weiss", "Finance lead", "Finance", "priya"],
  ["grace", "Grace Adeyemi", "Accountant", "Finance", "daniel"],
  ["viktor", "Viktor Novak", "Payroll specialist", "Finance", "daniel"],
  ["elif", "Elif Yılmaz", "Marketing lead", "Marketing", "priya"],
  ["mateo", "Mateo García", "Content strategist", "Marketing", "elif"],
  ["ruth", "Ruth Cohen", "Events manager", "Marketing", "elif"],
  ["tariq", "Tariq Aziz", "Office manager", "Management", "priya"],
  [
    "maria",
    "María de los Ángeles Fernández de Córdoba y Álvarez-Ossorio",
    "People partner",
    "Management",
    "priya",
  ],
];
const HARBOUR_ROWS = [
  ["maya", "Maya Lindqvist", "Owner", "Management", ""],
  ["amara", "Amara Okafor", "Weekend host", "Front of house", "maya"],
  ["priya", "Priya Nair", "Bookkeeper", "Management", "maya"],
  ["finn", "Finn Gallagher", "Head barista", "Front of house", "maya"],
  ["rosa", "Rosa Marino", "Pastry chef", "Kitchen", "maya"],
  ["idris", "Idris Bello", "Cook", "Kitchen", "maya"],
];

const getEmail = (employeeId) => `${employeeId}@fernhill.example`;

const buildStaff = (rows, annualAllowance, overridesById = {}) =>
  rows.map(([employeeId, fullName, position, department, approverId], index) => ({
    employeeId,
    fullName,
    position,
    department,
    approverId,
    annualAllowance,
    email: getEmail(employeeId),
    mobile: `+44 7700 900${100 + index}`,
    carryOver: 0,
    active: true,
    ...overridesById[employeeId],
  }));

const FERNHILL_STAFF = buildStaff(FERNHILL_ROWS, 25, {
  maya: { carryOver: 2 },
  amara: { annualAllowance: 22.5 },
  noor: { annualAllowance: 15, workWeek: "Mon,Tue,Thu" },
  chloe: { mobile: "+44 (0)7700 900-123" },
  maria: { mobile: "" },
});
const HARBOUR_STAFF = buildStaff(HARBOUR_ROWS, 12);

const TEST_LOGINS = [
  { email: getEmail("priya"), name: "Priya Nair", description: "Owner of Fernhill Studio" },
  {
    email: getEmail("maya"),
    name: "Maya Lindqvist",
    description: "Approver; owner of Harbour Café",
  },
  { email: getEmail("amara"), name: "Amara Okafor", description: "Employee" },
  { email: "sam@newco.example", name: "Sam Rivera", description: "New user with no workbook" },
];

module.exports = { FERNHILL_STAFF, HARBOUR_STAFF, TEST_LOGINS };
