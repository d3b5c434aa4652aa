shared:
  plant: {habit: [tree, shrub], form: yucca, thorns: sometimes}
  leaf: {type: sword, arrangement: [alternate, whorled], persistence: evergreen, outline: [linear, lance], margin: entire, tip: [bristle, acute], stalk: 0}
  flower: {color: [cream, white], type: bell, cluster: panicle, petals: 6, posture: erect}
  fruit: {cluster: panicle}
  bark: {type: thatched, color: gray-brown}
species:
  - id: 65
    latin: Yucca aloifolia
    name: Spanish bayonet
    other_names: [Aloe yucca, Dagger plant]
    states: AL FL GA LA MS NC SC TX
    frequency: occasional
    plant: {habit: [shrub, tree], height_ft: [5, 25], spread: 0.6, stems: 3, density: dense, details: skirt}
    leaf: {length_in: [10, 24], ratio: 11, margin: [fine, entire], color: dark}
    flower: {color: [white, cream], size_in: 2}
    fruit: {type: berry, also: pod, color: [purple, black, green], size_in: 3, ratio: 2.2, posture: hanging}
    account:
      look_for: Leaning stems set with rigid, needle-tipped dark green daggers whose edges are finely rough and have no threads.
      description: A coastal yucca that grows until it is top-heavy, topples, and turns upward again, building an impassable clump. The leaf tips pierce clothing and often stand at eye level. Long planted across the South, it lingers at old homesites.
      size: Usually 5 to 12 ft tall, rarely 25 ft, on stems about 4 in thick.
      leaves: Flat, 10 to 24 in long and 1 to 2 in wide, with minute teeth. They bristle from much of the stem's length.
      flowers: Waxy white bells about 2 in long, often purple-tinged, in a dense cluster seated just within the top leaves in early summer.
      fruit: Hanging, oblong and about 3 in long, with blackish purple pulp. It does not split.
      bark: Covered by down-turned dead leaves, and bare and gray-brown near the ground.
      twigs: Stems fork sparingly after flowering and sprout from the base.
      habitat: Dunes, shell mounds and the edges of brackish marshes.
    similar:
      Yucca gloriosa: Leaves are bluer, more pliable and nearly smooth-edged, and the flowers stand well above them.
      Yucca treculeana: Leaves are trough-shaped and commonly 3 ft long, without fine teeth.
  - id: 66
    latin: Yucca brevifolia
    name: Joshua tree
    other_names: [Tree yucca, Western Joshua tree, Eastern Joshua tree]
    synonyms: [Yucca jaegeriana]
    states: AZ CA NV UT
    frequency: common
    plant: {habit: tree, height_ft: [12, 40], spread: 0.8, bare_trunk: 0.35, stems: 1, details: [crooked, skirt]}
    leaf: {length_in: [5, 14], ratio: 18, margin: [fine, entire], color: gray-green}
    flower: {color: [cream, white, yellow-green], size_in: 2}
    fruit: {type: capsule, also: [pod, fleshy], color: [tan, green, red-brown], size_in: 3, ratio: 1.7, parts: 3}
    bark: {relief: coarse}
    account:
      look_for: A shaggy tree with thick, angular arms, each ending in a ball of short, stiff daggers.
      description: The largest American yucca is the signature plant of the Mojave Desert. It depends entirely on small yucca moths for pollination. Eastern plants, which are shorter and branch closer to the ground, are often treated as a separate species.
      size: Commonly 12 to 30 ft tall, rarely 40 ft, with a trunk 1 to 3 ft thick.
      leaves: Gray-green, 5 to 14 in long and about ½ in wide, spine-tipped, with tiny teeth and no threads along the yellowish edges.
      flowers: Thick, greenish cream and about 2 in long, barely opening, in tight clusters from March to May. Trees skip dry years.
      fruit: Egg-shaped, 2 to 4 in long, green and spongy at first, then drying tan or reddish and falling unopened.
      bark: Thatched with dead leaves, which finally wear off to reveal corky gray-brown plates.
      twigs: A limb forks only after its tip has flowered or been damaged.
      habitat: High desert flats and gentle gravelly slopes, mostly from 2,000 to 6,000 ft.
    similar:
      Yucca schidigera: Has few branches and much longer leaves edged with curling fibers.
  - id: 67
    latin: Yucca elata
    name: Soaptree yucca
    other_names: [Soaptree, Palmilla]
    synonyms: [Yucca verdiensis, Yucca utahensis]
    states: AZ NM NV TX UT
    frequency: common
    plant: {height_ft: [4, 20], spread: 0.5, stems: 2, details: skirt}
    leaf: {length_in: [12, 36], ratio: 60, outline: linear, color: light, details: threads}
    flower: {color: [white, cream], size_in: 1.8}
    fruit: {type: capsule, also: pod, color: [tan, brown], size_in: 2.5, ratio: 2, posture: erect, parts: 3, seed_color: black}
    bark: {color: tan, relief: fine}
    account:
      look_for: A fountain of thin, flexible, white-edged leaves on a straw-skirted trunk, under a very tall flower stalk.
      description: The common tall yucca of southwestern grasslands, with foliage that looks more like coarse grass than daggers. At White Sands it lengthens its stem fast enough to keep its crown above the moving dunes.
      size: Trunks are 4 to 15 ft tall, rarely 20 ft, and the flower stalk can add 10 ft or more.
      leaves: Pale green, 1 to 3 ft long and mostly about ¼ in wide, shedding fine, curly white threads.
      flowers: White bells up to 2 in long, on the branched upper half of a long bare pole from April to July.
      fruit: An upright woody capsule 1½ to 3 in long that splits three ways and spills flat black seeds.
      bark: Concealed by straw-colored dead leaves, except at the gray, furrowed base.
      twigs: Old plants have a few short arms, with last year's dry stalks still standing.
      habitat: Desert grassland, sandy flats, washes and gypsum dunes, from 1,500 to 6,000 ft.
    similar:
      Yucca treculeana: Leaves are rigid and well over 1 in wide, and the fleshy fruit hangs down.
      Yucca schidigera: Has broad, stiff leaves, with flowers held close among them.
  - id: 68
    latin: Yucca faxoniana
    name: Giant dagger yucca
    other_names: [Faxon yucca, Eve's needle, Giant dagger]
    synonyms: [Samuela faxoniana]
    states: NM TX
    frequency: occasional
    plant: {habit: tree, height_ft: [8, 25], spread: 0.45, stems: 1, density: dense, details: [skirt, massive]}
    leaf: {length_in: [17, 48], ratio: 14, color: yellow-green, details: threads}
    flower: {color: [white, cream], size_in: 3}
    fruit: {type: berry, also: pod, color: [brown, green], size_in: 4, ratio: 2.8, posture: hanging, details: beaked}
    bark: {relief: coarse}
    account:
      look_for: A huge, evenly rounded head of broad, rigid blades on one stout trunk with a neat thatch.
      description: The bulkiest yucca of the Chihuahuan Desert grows in open stands in the mountains of far western Texas, most famously at Dagger Flat in Big Bend National Park. It is also moved to roadsides and ranch gates throughout the region.
      size: Generally 8 to 20 ft tall, at most 25 ft, with a trunk a foot or more thick.
      leaves: Smooth and yellowish green, 1½ to 4 ft long and up to 3 in wide, with a stout spine and coarse, curled fibers on the margins.
      flowers: White or greenish white, 2 to 4½ in long, with the petals joined into a short tube at the base. Hundreds crowd one massive cluster in March or April.
      fruit: Drooping, beaked and roughly 4 in long, fleshy before it dries brown.
      bark: Dark and scaly beneath a dense coat of flattened dead leaves.
      twigs: Usually unbranched, or forked once or twice near the top.
      habitat: Limestone slopes and high desert basins, from about 3,000 to 6,500 ft.
    similar:
      Yucca treculeana: Has ragged, lopsided heads of narrower leaves, and petals separate almost to the base.
  - id: 69
    latin: Yucca gloriosa
    name: Moundlily yucca
    other_names: [Mound lily, Spanish dagger, Curveleaf yucca]
    synonyms: [Yucca recurvifolia]
    states: AL FL GA LA MS NC SC
    frequency: scarce
    plant: {habit: [shrub, tree], height_ft: [3, 15], spread: 0.9, bare_trunk: 0.2, stems: 2}
    leaf: {length_in: [16, 36], ratio: 13, color: blue-green}
    flower: {color: [white, cream], size_in: 2}
    fruit: {type: berry, also: [dry, pod], color: [brown, black, green], size_in: 2.5, ratio: 2.2, posture: hanging, details: ribbed}
    account:
      look_for: Mounded rosettes of bluish, slightly pliable sword leaves with smooth brown edges, on seaside sand.
      description: A short-trunked yucca of the Sea Islands and other southeastern shores, better known in gardens around the world than in the wild. Plants along the Gulf tend to have limper leaves that bend over at the middle.
      size: Mostly 3 to 8 ft tall, and exceptionally 15 ft.
      leaves: From 16 to 36 in long and about 2 in wide, waxy when young and sharp at the tip. The margins may fray into a few straight fibers.
      flowers: Nodding white bells 2 in long, often flushed with red or purple outside. The cluster is lifted clear of the foliage, in spring or quite often in fall.
      fruit: Leathery, six-ribbed and 2 to 3 in long. It stays closed and is seldom produced.
      bark: Gray-brown, mostly hidden by living and withered leaves.
      twigs: The thick stem is single at first, gaining a few stubby branches with age.
      habitat: Dunes and the sandy borders of maritime forest, chiefly on barrier islands.
    similar:
      Yucca aloifolia: Leaves are dark green and rigid, with edges rough from minute teeth.
  - id: 70
    latin: Yucca schidigera
    name: Mojave yucca
    other_names: [Mohave yucca, Spanish dagger]
    synonyms: [Yucca mohavensis]
    states: AZ CA NV UT
    frequency: common
    plant: {habit: [shrub, tree], height_ft: [3, 20], spread: 0.8, stems: 3, details: skirt}
    leaf: {length_in: [12, 60], ratio: 18, color: yellow-green, details: threads}
    flower: {size_in: 1.6}
    fruit: {type: berry, also: [pod, dry], color: [green, brown], size_in: 3.5, ratio: 2.5, posture: hanging}
    account:
      look_for: A clump of short trunks bearing long yellow-green bayonets with coarse fibers peeling from their edges.
      description: This stocky yucca often grows beside the Joshua tree, but also extends through the chaparral to the San Diego coast. It sprouts from the base after fire or injury, and rings of stems from a single plant may be centuries old.
      size: Typically 3 to 10 ft tall, occasionally 16 to 20 ft, with trunks 6 to 12 in thick.
      leaves: Rigid, channeled and spine-tipped, from 1 to 5 ft long and about 1½ in wide.
      flowers: Rounded cream bells 1 to 2 in long, commonly stained purple, in a dense cluster half sunk in the leaves from March to May.
      fruit: A thick, hanging green cylinder 2 to 4 in long that turns leathery without opening. Woodrats haul it away.
      bark: Gray-brown and ridged where the dead leaves have fallen.
      twigs: Each trunk is unbranched or has a few upright forks.
      habitat: Rocky desert slopes, creosote bush flats and dry coastal scrub, mostly below 6,000 ft.
    similar:
      Yucca brevifolia: A many-branched tree whose leaves are mostly under 1 ft long and have no fibers.
  - id: 71
    latin: Yucca treculeana
    name: Spanish dagger
    other_names: [Torrey yucca, Trecul yucca, Palma pita, Don Quixote's lace]
    synonyms: [Yucca torreyi, Yucca treculiana]
    states: NM TX
    frequency: common
    plant: {height_ft: [5, 23], spread: 0.55, stems: 2, details: skirt}
    leaf: {length_in: [14, 50], ratio: 17, color: yellow-green, details: threads}
    flower: {size_in: 2.2}
    fruit: {type: berry, also: pod, color: [brown, green, black], size_in: 3.5, ratio: 2.8, posture: hanging}
    bark: {color: brown}
    account:
      look_for: Untidy heads of long, stiff, trough-shaped daggers on shaggy trunks that poke above the brush.
      description: The common tree yucca from the South Texas coast to southern New Mexico, and among the first plants there to bloom each year. Western plants, long called Torrey yucca, have more fibers on their leaves. Aplomado falcons nest in the crowns on the coastal prairie.
      size: Usually 5 to 15 ft tall, and sometimes over 20 ft, with one to eight trunks about 6 in thick.
      leaves: Thick, slightly rough and yellowish to bluish green, 14 to 50 in long and 1 to 3 in wide, ending in a hard spine. The toothless edges fray into coarse, straight, light brown fibers.
      flowers: Cream globes or bells about 2 in long, opening from purplish buds in a heavy cluster between February and April. The cluster sits partly down among the leaves.
      fruit: Fleshy and sausage-shaped, usually 3 to 4 in long but up to 7 in, darkening as it hangs. It holds black seeds and never splits open.
      bark: Red-brown and fissured under a ragged coat of dry leaves.
      twigs: Stems of uneven height carry one head or a few.
      habitat: Thorn scrub, coastal clay dunes, limestone hills and desert grassland, up to about 5,000 ft.
    similar:
      Yucca faxoniana: Stouter, with a symmetrical head and petals joined in a tube at the base.
      Yucca elata: Leaves are grasslike and flexible, and the dry capsules stand upright.
