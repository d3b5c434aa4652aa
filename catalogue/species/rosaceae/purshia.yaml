shared:
  leaf: {arrangement: alternate, persistence: evergreen, outline: [wedge, obovate], margin: entire, base: wedge, veins: faint, stalk: 0.08, lobe_tip: round, color: dark, underside: [white-felt, hairy], details: [clustered, rolled]}
  flower: {type: open, petals: 5, eye: yellow}
species:
  - id: 827
    latin: Purshia glandulosa
    name: Desert bitterbrush
    other_names: [Mojave antelope brush, Waxy bitterbrush]
    synonyms: [Purshia tridentata var. glandulosa]
    states: AZ CA NV UT
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [1, 15], spread: 1.1}
    leaf: {type: [tip-lobed, pinnate-lobed], length_in: [0.2, 0.45], ratio: 1.6, lobes: [3, 5], sinus: 0.6, scent: faint, details: [clustered, rolled, glossy]}
    flower: {color: [cream, yellow, white], size_in: 0.55, cluster: axil}
    fruit: {type: nutlets, color: [tan, red-brown], size_in: 0.5, ratio: 2.5, details: [beaked, hairy, calyx]}
    bark: {type: shaggy, color: gray-brown, twig: red-brown, relief: fine}
    account:
      look_for: Tiny, deep green, gland-dotted leaves cut into three to five lobes, and pointed seeds with no plume.
      description: A dark evergreen that stands out among the gray shrubs on the mountain rims of the Mojave Desert. It is thought to have arisen from ancient crosses between antelope bitterbrush and cliffrose, and it resprouts after fire better than either.
      size: Upright, usually 3 to 7 ft tall, with extremes of 1 and 15 ft.
      leaves: Thick, sticky and under ½ in long, nearly hairless above, with rolled edges that leave a thin line of white wool below.
      flowers: Creamy, fragrant and about ½ in wide, set singly on spurs from April to June.
      fruit: One or two velvety, spindle-shaped husks per flower, each ½ in long with its beak.
      bark: Gray-brown, fraying on older stems.
      twigs: Reddish and warty with resin glands.
      habitat: Joshua tree and pinyon woodland and desert-facing chaparral, from about 2,500 to 9,000 ft.
    similar:
      Purshia tridentata: Leaves are larger, gray-hairy above and only shallowly three-toothed.
      Purshia stansburyana: Each flower yields about five seeds with long, feathery tails.
  - id: 828
    latin: Purshia stansburyana
    name: Cliffrose
    other_names: [Stansbury cliffrose, Quininebush]
    synonyms: [Purshia stansburiana, Cowania mexicana var. stansburiana, Cowania stansburiana, Purshia mexicana var. stansburyana]
    states: AZ CA CO ID NM NV UT
    frequency: common
    plant: {habit: [shrub, tree], form: upright, height_ft: [4, 25], spread: 0.85, details: crooked}
    leaf: {type: [pinnate-lobed, tip-lobed], length_in: [0.25, 1], ratio: 1.5, lobes: [3, 7], sinus: 0.7, scent: faint}
    flower: {color: [cream, white, yellow], size_in: 0.9}
    fruit: {type: plume, color: [white, tan], size_in: 1.75, cluster: head, count: 5, details: hairy}
    bark: {type: shaggy, color: gray-brown, inner: red-brown, twig: red-brown}
    account:
      look_for: A gnarled, shaggy-barked evergreen with tiny lobed leaves, creamy flowers and a few long plumes from each blossom.
      description: For most of the year cliffrose could be taken for a scraggly juniper. Then it disappears under flowers whose honeyed scent fills the air along the rims of the Grand Canyon. Mule deer depend on it in winter.
      size: Usually 4 to 12 ft tall, rarely a twisted tree of 25 ft.
      leaves: Leathery and usually ¼ to ½ in long, at times 1 in, most with five narrow lobes, dotted with sticky white glands above and woolly below.
      flowers: Like small wild roses nearly 1 in wide, gold-centered, from April to June and again after summer storms.
      fruit: Usually about five seeds together, each with a silvery, feathered tail up to 2 in long.
      bark: Gray over red-brown, hanging in long, soft shreds.
      twigs: Stiff, brittle, reddish and glandular.
      habitat: Cliffs, mesas and pinyon-juniper slopes, often on limestone, from about 3,000 to 8,000 ft.
    similar:
      Fallugia paradoxa: Has thin white twigs, pure white flowers and dense pink puffs of many plumes.
      Purshia tridentata: Leaves have three short teeth, and the single seed lacks a tail.
  - id: 829
    latin: Purshia tridentata
    name: Antelope bitterbrush
    other_names: [Bitterbrush, Antelope brush]
    states: AZ CA CO ID MT NE NM NV OR UT WA WY
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [2, 10], spread: 1.3}
    leaf: {type: [tip-lobed, simple], persistence: [deciduous, evergreen], length_in: [0.25, 1], ratio: 2.2, margin: [entire, coarse], tip: round, lobes: [3, 3], sinus: 0.3, color: gray-green}
    flower: {color: [yellow, cream, white], size_in: 0.55, cluster: axil}
    fruit: {type: nutlets, color: [tan, red-brown], size_in: 0.45, ratio: 2.3, details: [beaked, hairy, calyx]}
    bark: {color: gray-brown, twig: red-brown}
    account:
      look_for: Small three-toothed wedge leaves like sagebrush's, but green above, white below and without the sage smell.
      description: The darker, olive-toned shrub in a gray sweep of sagebrush is very often this one. It is among the most important winter browse plants for deer, elk and pronghorn, which hedge it into tight shapes. Many bushes sprout from seed caches that chipmunks and mice forgot.
      size: Commonly 2 to 6 ft tall, sprawling at high elevations and reaching 10 ft on deep soil.
      leaves: Clustered, ¼ to 1 in long and finely hairy, with edges turned under. Most fall by early winter.
      flowers: Pale yellow to nearly white, spicy-scented and about ½ in wide, with five spoon-shaped petals, lining the branches from April to July.
      fruit: A downy, tapered husk nearly ½ in long, holding one dark seed.
      bark: Gray to brown, slightly shreddy on thick stems.
      twigs: Rigid and woolly when new, crowded with short spurs.
      habitat: Sagebrush steppe and open ponderosa pine or juniper woods on well-drained soil, up to about 10,000 ft.
    similar:
      Artemisia tridentata: Leaves are silver-gray on both sides and smell strongly of sage.
      Purshia stansburyana: Leaves are sticky and mostly five-lobed, and the seeds have feathery tails.
      Purshia glandulosa: Smaller evergreen leaves are shiny, gland-dotted and deeply cut.
