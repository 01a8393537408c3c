export const vehicleOf = ({ no_plate, plate, state }) => (no_plate ? 'No plate' : `${plate} · ${state}`);
