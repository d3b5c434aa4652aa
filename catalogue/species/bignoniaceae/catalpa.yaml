shared:
  leaf: {type: simple, arrangement: [whorled, opposite], persistence: deciduous, outline: [heart, ovate], margin: entire, base: heart, veins: palmate, stalk: 0.6, underside: hairy}
  flower: {color: white, type: lipped, cluster: panicle, petals: 5, posture: erect}
  fruit: {type: pod, also: dry, color: [brown, green], posture: hanging, details: plump}
species:
  - id: 145
    latin: Catalpa bignonioides
    name: Southern catalpa
    other_names: [Catawba tree, Cigar tree, Common catalpa]
    states: AL FL GA LA MS
    frequency: occasional
    plant: {habit: tree, form: spreading, height_ft: [25, 60], spread: 1, details: crooked}
    leaf: {length_in: [4, 12], ratio: 1.25, tip: [acute, taper], color: light, scent: faint}
    flower: {size_in: 1.5, eye: purple}
    fruit: {size_in: 11, ratio: 30, count: 4}
    bark: {type: scaly, color: gray-brown, twig: tan}
    account:
      look_for: Big heart-shaped leaves in threes, pencil-thin pods and thin, scaly bark.
      description: A short-trunked, wide-crowned tree that first grew wild along a few Gulf Coast rivers and has since escaped from yards across the East. Anglers plant it for the sphinx moth caterpillars that sometimes strip it bare. Planted northern catalpas are taller, with thicker pods and furrowed bark.
      size: Usually 25 to 45 ft tall, at most 60 ft, with an often crooked trunk up to 3 ft thick.
      leaves: Whorled or opposite, 4 to 12 in long, untoothed and abruptly short-pointed. They are downy below and smell unpleasant when bruised. They appear late in spring, on stalks up to 6 in long, and blacken in fall.
      flowers: Frilled white bells 1½ in wide, heavily freckled with purple and striped with yellow, in crowded clusters in May and June. The clusters stand 8 to 10 in tall.
      fruit: A thin-walled capsule 6 to 15 in long and about ⅓ in thick, with seeds that end in narrow, pointed tufts. Many pods hang through winter.
      bark: Light brown to gray, flaking in thin plates.
      twigs: Stout and brittle, with round, sunken leaf scars and no end bud.
      habitat: Riverbanks and floodplains; naturalized on roadsides and vacant land.
    similar:
      Cercis canadensis: Its smaller heart-shaped leaves are alternate, and its pods are short and flat.
      Tilia americana: Leaves are alternate, toothed and lopsided at the base.
  - id: 146
    latin: Catalpa speciosa
    name: Northern catalpa
    other_names: [Hardy catalpa, Western catalpa, Cigar tree, Catawba tree]
    states: AR IL IN KY MO TN
    frequency: occasional
    plant: {habit: tree, form: oval, height_ft: [40, 100], spread: 0.6, details: crooked}
    leaf: {length_in: [6, 12], ratio: 1.4, tip: taper, color: green, autumn: yellow-green}
    flower: {size_in: 2.2, eye: yellow}
    fruit: {size_in: 15, ratio: 25, count: 2}
    bark: {type: furrowed, color: gray-brown, twig: red-brown}
    account:
      look_for: Foot-long, cigar-thick pods dangling among long-pointed, heart-shaped leaves that grow three to a joint.
      description: A tall, coarse tree with twisting limbs, native only near the meeting of the Ohio and Mississippi rivers. Farmers and railroads planted it by the million for rot-resistant posts, and it now runs wild in most states. It leafs out late. Southern catalpa, also widely planted, has thinner pods and scaly bark.
      size: Commonly 40 to 70 ft tall, reaching 100 ft in bottomland forest, with a trunk up to 3 ft thick.
      leaves: Whorled or paired, 6 to 12 in long, smooth-edged, softly hairy beneath and nearly odorless. They have stalks of 4 to 6 in, and blacken and drop at the first hard frost.
      flowers: White and ruffled, 2 in or more across, with yellow streaks and light purple dotting, in open clusters in late May and June. Each cluster holds only 10 to 30 blooms.
      fruit: A stout-walled capsule 8 to 20 in long and about ½ in thick. It hangs all winter, then sheds seeds with blunt, fringed wings.
      bark: Gray-brown, thick and furrowed into scaly ridges.
      twigs: Thick and reddish brown, with leaf scars like suction cups. There is no end bud.
      habitat: Rich river bottoms and low woods; escaped along fences, streams and tracks.
    similar:
      Tilia americana: Its heart-shaped leaves are saw-toothed and alternate.
      Cercis canadensis: A small tree with alternate leaves under 6 in long and flat pods.
