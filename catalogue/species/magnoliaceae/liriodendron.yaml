species:
  - id: 580
    latin: Liriodendron tulipifera
    name: Tuliptree
    other_names: [Yellow poplar, Tulip poplar, Whitewood]
    states: AL AR CT DC DE FL GA IL IN KY LA MA MD MI MO MS NC NJ NY OH PA RI SC TN VA VT WV
    frequency: common
    plant: {habit: tree, form: oval, height_ft: [70, 170], spread: 0.42, bare_trunk: 0.42}
    leaf: {type: tulip, arrangement: alternate, persistence: deciduous, length_in: [3, 8], outline: round, ratio: 0.95, margin: entire, tip: notched, base: flat, veins: looping, stalk: 0.85, lobes: [4, 6], lobe_tip: pointed, color: green, underside: [pale, green], autumn: yellow, scent: faint}
    flower: {color: [yellow-green, yellow, orange], type: cup, size_in: 2, petals: 6, eye: orange, posture: erect}
    fruit: {type: spindle, color: [tan, brown, green], size_in: 2.7, ratio: 3.5, posture: erect}
    bark: {type: interlacing, color: gray, inner: light-gray, twig: red-brown}
    account:
      look_for: Four-pointed leaves that look snipped off at the tip, on a trunk as straight as a column.
      description: The tallest hardwood in the East, often clear of branches for half its height. It is a relative of the magnolias, not a poplar. It springs up in even stands on cleared land, and its flowers are borne so high that most people first meet them as petals on the trail.
      size: Usually 70 to 120 ft tall, reaching 170 ft in Appalachian coves, with a trunk 2 to 6 ft thick.
      leaves: Alternate, 3 to 8 in long and as wide, with 4 or sometimes 6 untoothed lobes and a broad, shallow notch at the end. They flutter on long stalks and turn golden.
      flowers: Upright cups about 2 in deep, with six greenish yellow petals banded in orange, from April to June.
      fruit: A slim cone of overlapping winged seeds, 2 to 3 in long. The outer ring stays on the twig all winter like a wooden flower.
      bark: Gray, with even, interlacing ridges and chalky pale furrows.
      twigs: Red-brown and spicy-smelling, ringed at each leaf, with a flat end bud like a duck's bill.
      habitat: Deep, moist, well-drained soil in coves, on lower slopes and along streams, up to about 4,500 ft.
    similar:
      Magnolia acuminata: Leaves are oval and unlobed, and the end bud is silky.
      Acer saccharum: Leaves are opposite and end in a pointed middle lobe.
