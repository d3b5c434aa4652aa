species:
  - id: 957
    latin: Leitneria floridana
    name: Corkwood
    other_names: [Florida corkwood]
    synonyms: [Leitneria pilosa]
    states: AR FL GA MO TX
    frequency: scarce
    rare: true
    plant: {habit: [shrub, tree], form: thicket, height_ft: [5, 20], spread: 0.9, bare_trunk: 0.5, density: sparse}
    leaf: {type: simple, arrangement: alternate, persistence: deciduous, length_in: [3, 7], outline: [elliptic, lance], ratio: 3.2, margin: entire, tip: [acute, taper], base: wedge, veins: looping, stalk: 0.22, color: green, underside: [hairy, pale], details: [glossy, clustered]}
    flower: {color: [brown, yellow-green], type: catkin, size_in: 1.4, cluster: axil, posture: erect, details: bare-twig}
    fruit: {type: berry, also: dry, color: [brown, yellow-green], size_in: 0.75, ratio: 2.5, cluster: axil, count: 3}
    bark: {type: lenticelled, color: red-brown, twig: red-brown}
    account:
      look_for: A stand of straight, barely branched poles in shallow water, with leathery, untoothed leaves near the top.
      description: Its wood is lighter than cork and was once used to float fishing nets. Colonies rise from shared roots in a few far-apart regions; those of Texas, Arkansas and Missouri are sometimes treated as a second species.
      size: Usually 5 to 12 ft tall, rarely 20 ft, with stems a few inches thick at most.
      leaves: Alternate, narrowly oval and 3 to 7 in long, somewhat wrinkled above and downy beneath.
      flowers: In stiff, brownish catkins up to 2 in long, before the leaves in February and March.
      fruit: A leathery, flattened, olive-shaped drupe ¾ in long, browning in late spring.
      bark: Dark reddish brown and smooth, with pale pores.
      twigs: Stout and hairy at first, with catkin buds clustered near the tip in winter.
      habitat: Brackish marsh edges, swamps, wet prairies and roadside ditches.
    similar:
      Salix caroliniana: Leaves are narrower, finely toothed and whitish beneath.
      Nyssa biflora: Saplings have spreading side branches, smooth leaves and no catkins.
