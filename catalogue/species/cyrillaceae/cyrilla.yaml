species:
  - id: 242
    latin: Cyrilla racemiflora
    name: Swamp titi
    other_names: [Titi, Swamp cyrilla, White titi, Leatherwood, Littleleaf titi]
    synonyms: [Cyrilla parvifolia]
    states: AL FL GA LA MS NC SC TX VA
    frequency: common
    plant: {habit: [tree, shrub], form: spreading, height_ft: [8, 35], spread: 0.9, stems: 3, details: crooked}
    leaf: {type: simple, arrangement: alternate, persistence: [evergreen, deciduous], length_in: [1, 4], outline: [oblanceolate, elliptic, obovate], ratio: 3.5, margin: entire, tip: [round, acute, notched], base: wedge, veins: looping, stalk: 0.08, color: green, underside: green, autumn: orange, details: [glossy, clustered]}
    flower: {color: [white, cream], type: star, size_in: 0.2, cluster: raceme, petals: 5, posture: hanging}
    fruit: {type: capsule, color: [tan, brown, yellow], size_in: 0.1, ratio: 1.2, cluster: raceme, posture: hanging, parts: 2}
    bark: {type: scaly, color: red-brown, inner: cinnamon, twig: tan, relief: fine}
    account:
      look_for: A skirt of slender white flower tassels, or their tan remains, radiating from the twig just below the newest leaves.
      description: A contorted small tree or thicket-forming shrub of southern wetlands. It is half evergreen, with old leaves turning orange and scarlet a few at a time through fall and winter.
      size: Usually 8 to 20 ft tall, sometimes 35 ft, on leaning trunks.
      leaves: Alternate, narrow and untoothed, 1 to 4 in long and widest beyond the middle, with a blunt, pointed or slightly notched tip. They are shiny and thinly leathery, with a fine network of veins on both sides.
      flowers: Tiny, with 5 pointed white petals, by the dozens in spreading or drooping strands 3 to 6 in long from May to July.
      fruit: Dry, yellowish tan and under ⅛ in long, never splitting, and lasting on the strands into the next year.
      bark: Smooth and cinnamon brown, becoming thinly scaly, and spongy near the base.
      twigs: Pale brown and hairless, often ridged below each leaf.
      habitat: Pocosins, blackwater riverbanks, cypress ponds and wet flatwoods.
    similar:
      Cliftonia monophylla: Leaves are whitish beneath with hidden veins, and the winged fruit is in short upright clusters.
      Morella cerifera: Leaves are aromatic, resin-dotted and usually toothed near the tip.
