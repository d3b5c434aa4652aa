species:
  - id: 274
    latin: Ceratiola ericoides
    name: Florida rosemary
    other_names: [Sandhill rosemary, Sand heath]
    states: AL FL GA MS SC
    frequency: occasional
    plant: {habit: shrub, form: mound, height_ft: [2, 8], spread: 1.2, density: dense}
    leaf: {type: heath, arrangement: [whorled, opposite, alternate], persistence: evergreen, length_in: [0.3, 0.6], outline: linear, ratio: 11, margin: entire, tip: [acute, round], stalk: 0, color: dark, underside: green, scent: faint, details: rolled}
    flower: {color: [brown, yellow, red]}
    fruit: {type: berry, color: [yellow-green, yellow], size_in: 0.12, cluster: axil}
    bark: {type: shaggy, color: gray, twig: gray-brown}
    account:
      look_for: Dark, rounded, needle-leaved bushes standing well apart on bare white sand.
      description: This scrub plant releases chemicals that keep other seeds from sprouting, which helps explain the empty sand around it. Fire kills it, and it returns from buried seed. It is a heath, unrelated to garden rosemary, though it scents the air on hot days.
      size: Usually 2 to 6 ft tall and as wide, rarely 8 ft.
      leaves: Slim needles about ½ in long, rolled into tubes and set in apparent whorls, so that a shoot looks square or six-sided from its tip.
      flowers: Minute, brownish or yellowish and stalkless among the needles, chiefly in fall, with the sexes on different bushes.
      fruit: A juicy, greenish yellow bead ⅛ in wide containing two seeds.
      bark: Gray and shredding on the short, twisted trunks.
      twigs: Erect and grouped like candelabra, woolly when young and later rough with leaf scars.
      habitat: Sand pine scrub, old coastal dunes and the driest sandhills.
    similar:
      Conradina canescens: Gray, hairy, minty leaves accompany two-lipped lavender flowers.
      Hypericum fasciculatum: Grows in wet ground and has bright yellow flowers.
