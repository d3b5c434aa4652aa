species:
  - id: 573
    latin: Litsea aestivalis
    name: Pondspice
    states: FL GA LA MD NC SC VA
    frequency: scarce
    rare: true
    plant: {habit: shrub, form: bushy, height_ft: [4, 12], spread: 1, density: sparse, details: crooked}
    leaf: {type: simple, arrangement: alternate, persistence: deciduous, length_in: [0.5, 1.5], outline: [oblong, elliptic, lance], ratio: 2.8, margin: entire, tip: [acute, round], base: wedge, veins: faint, stalk: 0.1, color: green, underside: [green, pale], autumn: yellow, scent: faint}
    flower: {color: yellow, type: star, size_in: 0.25, cluster: umbel, petals: 6, count: 4, details: bare-twig}
    fruit: {type: berry, color: red, size_in: 0.33, count: 2}
    bark: {type: smooth, color: gray-brown, twig: red-brown}
    account:
      look_for: A maze of fine zigzag twigs with very small leaves, standing in or around a shallow pineland pond.
      description: An airy, much-forked shrub that is easiest to spot in winter by its crooked outline. It may ring one pond and be absent from the next dozen. Drainage and the laurel wilt disease have both made it scarcer.
      size: From 4 to 12 ft tall, with several stems from the base.
      leaves: Alternate, firm and narrowly oblong, ½ to 1½ in long, only slightly aromatic for a laurel.
      flowers: Yellow and ¼ in wide, in little clusters near the ends of bare twigs from February to April.
      fruit: A round red drupe about ⅓ in wide, on female plants in early summer.
      bark: Smooth and gray-brown, often crusted with lichen.
      twigs: Wiry and reddish brown, changing direction at every bud.
      habitat: Margins of cypress ponds, limesinks and Carolina bays on the Coastal Plain.
    similar:
      Lindera melissifolia: Has straight stems and drooping leaves several inches long.
      Ilex myrtifolia: Its tiny leaves are stiff, dark and evergreen, on rigid gray twigs.
