shared:
  plant: {habit: shrub, thorns: always}
  leaf: {type: bipinnate, arrangement: alternate, persistence: deciduous, margin: entire, tip: round, veins: faint}
  flower: {type: globe, cluster: axil}
species:
  - id: 376
    latin: Mimosa aculeaticarpa
    name: Catclaw mimosa
    other_names: [Wait-a-minute bush, Wait-a-bit]
    synonyms: [Mimosa biuncifera]
    states: AZ NM TX
    frequency: common
    plant: {form: thicket, height_ft: [2, 8], spread: 1.3}
    leaf: {length_in: [0.75, 2], outline: [oblong, linear], ratio: 3, pinnae: [4, 18], leaflets: [10, 24], leaflet_in: 0.08, color: green, underside: [green, hairy]}
    flower: {color: [white, cream, pink], size_in: 0.5}
    fruit: {type: pod, color: [red-brown, brown], size_in: 1.2, ratio: 8, cluster: head, count: 4, details: [curved, spiny]}
    bark: {color: gray-brown, twig: gray}
    account:
      look_for: A waist-high thicket of zigzag stems with hooked prickles in pairs, and very fine ferny leaves.
      description: Anyone who brushes against this shrub learns why it is called wait-a-minute. It sprouts thickly after fire and can cover whole hillsides, giving quail safe cover and forcing hikers to go around.
      size: Usually 2 to 6 ft tall, sometimes 8 ft.
      leaves: Alternate, twice divided and up to 2 in long, with 2 to 9 pairs of branches bearing leaflets smaller than rice grains.
      flowers: Whitish or faintly pink balls about ½ in wide, strung along the twigs from May to August.
      fruit: A narrow, curved, reddish pod ¾ to 2 in long, often with a few prickles on its edge.
      bark: Gray-brown and slightly ridged.
      twigs: Angled and downy, with broad-based claws at the joints.
      habitat: Dry slopes and mesas in grassland, chaparral and oak woodland, up to about 6,500 ft.
    similar:
      Senegalia greggii: Larger, with single scattered claws, flower spikes and broad twisted pods.
      Mimosa borealis: Has single prickles, fewer leaflets and clear pink flowers.
  - id: 377
    latin: Mimosa borealis
    name: Fragrant mimosa
    other_names: [Pink mimosa]
    states: CO KS NM OK TX
    frequency: occasional
    plant: {form: bushy, height_ft: [1.5, 6], spread: 1.3, density: sparse}
    leaf: {length_in: [0.4, 1.25], outline: [oblong, ovate], ratio: 2.1, pinnae: [2, 6], leaflets: [6, 14], leaflet_in: 0.15, color: gray-green, underside: green, details: clustered}
    flower: {color: pink, size_in: 0.5}
    fruit: {type: pod, color: [tan, red-brown], size_in: 1.5, ratio: 5.5, details: [beaded, curved]}
    bark: {color: gray, twig: light-gray}
    account:
      look_for: A stiff, sparsely leafy, prickly bush dotted with sweet-scented pink puffballs in spring.
      description: The hardiest of the shrubby mimosas, it reaches north to the canyon country of Colorado and Kansas. The flowers open deep pink and fade almost white, so one bush shows several shades. For the rest of the year it is an inconspicuous gray tangle.
      size: Mostly 1½ to 3 ft tall, occasionally 6 ft.
      leaves: Twice divided but tiny, about 1 in long or less, with 1 to 3 pairs of branches and 3 to 7 pairs of hairless leaflets on each.
      flowers: Globes ½ in wide, tipped with yellow pollen, from April to July.
      fruit: A flat pod 1 to 2 in long that breaks into one-seeded joints, its rim sometimes prickly.
      bark: Ash gray and fairly smooth.
      twigs: Rigid, with slightly curved prickles scattered singly.
      habitat: Limestone hills, caprock breaks and gravelly prairie slopes.
    similar:
      Mimosa aculeaticarpa: Prickles are mostly paired, and the flowers are whitish.
      Senegalia roemeriana: Taller, with larger leaves, cream flowers and broad pods.
