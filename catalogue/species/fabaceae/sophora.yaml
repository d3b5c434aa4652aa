species:
  - id: 399
    latin: Sophora tomentosa
    name: Yellow necklacepod
    other_names: [Necklace pod, Yellow sophora]
    states: FL TX
    frequency: occasional
    caution:
      poison: The seeds contain cytisine and are dangerously poisonous.
    plant: {habit: [shrub, tree], form: arching, height_ft: [3, 10], spread: 1.1}
    leaf: {type: pinnate, arrangement: alternate, persistence: evergreen, length_in: [5, 10], outline: [elliptic, ovate, obovate], ratio: 1.6, margin: entire, tip: [round, notched], base: round, leaflets: [11, 21], leaflet_in: 1.3, color: gray-green, underside: [hairy, white-felt, green]}
    flower: {color: [yellow, cream], type: pea, size_in: 0.9, cluster: raceme, posture: erect}
    fruit: {type: pod, color: [brown, black, tan, green], size_in: 4.5, ratio: 14, cluster: raceme, posture: hanging, details: [beaded, plump]}
    bark: {color: gray-brown, twig: light-gray}
    account:
      look_for: A seaside shrub with long spikes of yellow pea flowers and dangling pods like strings of beads.
      description: Flowers and pods hang on this loose, thornless bush together through much of the year, drawing hummingbirds, warblers and butterflies. Texas plants stay silvery and velvety, while Florida's native form turns smooth and glossy as its leaves mature.
      size: From 3 to 10 ft tall and about as broad, now and then a small tree.
      leaves: Alternate, evergreen and 5 to 10 in long, with 11 to 21 thick, oval leaflets.
      flowers: Yellow or creamy and nearly 1 in long, opening from the bottom up on spikes 4 to 16 in long.
      fruit: A brown to black pod 2 to 6 or even 8 in long, shrunk almost to a thread between the round seeds.
      bark: Yellowish to grayish brown, roughened by pores.
      twigs: Soft-wooded and gray-downy at the tips.
      habitat: Back dunes, bay shores and the edges of coastal hammocks.
    similar:
      Dermatophyllum secundiflorum: Has fewer leaflets, purple flowers and thick woody pods with red seeds.
