species:
  - id: 715
    latin: Myrsine cubana
    name: Myrsine
    other_names: [Colicwood, Florida rapanea, Guianese colicwood]
    synonyms: [Myrsine floridana, Rapanea punctata, Myrsine guianensis]
    states: FL
    frequency: common
    plant: {habit: [shrub, tree], form: upright, height_ft: [6, 20], spread: 0.55, stems: 3}
    leaf: {type: simple, arrangement: [alternate, whorled], persistence: evergreen, length_in: [2, 4.5], outline: [obovate, oblong, oblanceolate, elliptic], ratio: 2.5, margin: entire, tip: [round, notched], base: wedge, veins: faint, stalk: 0.07, color: green, underside: green, details: [glossy, rolled, clustered]}
    flower: {color: [white, green]}
    fruit: {type: berry, color: [black, blue], size_in: 0.17, cluster: axil, count: 9}
    bark: {type: smooth, color: light-gray, twig: gray-brown}
    account:
      look_for: Peppercorn-sized black fruit stuck closely along the bare twig, below a tuft of blunt, shiny leaves.
      description: An upright understory evergreen of peninsular Florida, found in both wet and dry hammocks. Its habit of flowering straight from the older wood separates it from the many other smooth-leaved shrubs there.
      size: Typically 6 to 15 ft tall, reaching 20 ft, with slim trunks.
      leaves: Alternate, gathered toward the branch ends and 2 to 4½ in long, leathery, with rolled, toothless edges and hardly visible side veins.
      flowers: Greenish white, streaked with purple and only ⅛ in wide, on stubby spurs, mostly from November to March. The sexes are usually on separate plants.
      fruit: Blue-black, thin-fleshed and well under ¼ in wide, holding one seed and lasting for months.
      bark: Pale gray and smooth, often patterned by lichens.
      twigs: Knobby with the little spurs of earlier flowerings.
      habitat: Hammocks, cypress swamp edges, pinelands and coastal thickets.
    similar:
      Ardisia escallonioides: Flowers and larger fruit hang in branched clusters at the twig tips.
      Morella cerifera: Narrow leaves are toothed and aromatic, and the fruit is waxy gray.
