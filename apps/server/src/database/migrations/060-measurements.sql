create table measurements (
  kind text not null check (kind in ('weight', 'height', 'pulse', 'bloodPressure')),
  value numeric not null,
  diastolic_value numeric,
  unit text not null,
  measured_date date not null
);
call define_collection('measurements', 'measurements', area => 'notes');
