shared:
  leaf: {type: fan, arrangement: [alternate, whorled], persistence: evergreen, underside: green}
  flower: {color: [white, cream], type: star, size_in: 0.2, cluster: panicle, petals: 3}
  fruit: {type: berry, color: [black, brown], ratio: 1, cluster: panicle}
species:
  - id: 58
    latin: Sabal etonia
    name: Scrub palmetto
    synonyms: [Sabal miamiensis]
    states: FL
    frequency: occasional
    plant: {habit: shrub, form: palmetto, height_ft: [2, 6], spread: 1.4, density: sparse}
    leaf: {length_in: [18, 36], stalk: 0.8, sinus: 0.8, color: yellow-green, details: [arched, threads]}
    fruit: {size_in: 0.5}
    bark: {color: brown}
    account:
      look_for: A trunkless palm of dry white sand, with folded, down-curved yellow-green fans strung with loose threads.
      description: Found only on the Florida peninsula, this palmetto keeps its stem and growing bud buried, safe from the fires that sweep the scrub. It sends up fresh leaves within weeks of a burn. A plant seldom has more than four to seven at once.
      size: Mostly 2 to 4 ft tall, now and then 6 ft.
      leaves: Up to 3 ft across and deeply divided. The stalk runs on through the blade as a strongly arched midrib.
      flowers: Creamy white and fragrant, in a bushy cluster no longer than the leaves, in late spring and early summer.
      fruit: Shiny brownish black and about ½ in wide, often weighing the cluster down to the sand.
      bark: Rarely visible, since the curved stem usually stays underground.
      twigs: Only leafstalks rise from the sand, smooth along both edges.
      habitat: Sand pine and oak scrub on ancient dunes, notably the Lake Wales Ridge and Ocala National Forest.
    similar:
      Serenoa repens: Leafstalks are saw-toothed and stop at the base of a flat fan.
      Sabal minor: Grows in wet shade, with flat bluish fans and flower stalks taller than the leaves.
  - id: 59
    latin: Sabal mexicana
    name: Texas sabal palm
    other_names: [Rio Grande palmetto, Mexican palmetto, Texas palmetto]
    synonyms: [Sabal texana]
    states: TX
    frequency: scarce
    rare: true
    plant: {habit: tree, form: palm, height_ft: [20, 50], spread: 0.5, bare_trunk: 0.55, stems: 1, density: dense, details: skirt}
    leaf: {length_in: [42, 72], stalk: 1, sinus: 0.65, color: green, details: [arched, threads]}
    fruit: {size_in: 0.7, ratio: 0.9, posture: hanging}
    bark: {type: thatched, color: gray-brown, relief: coarse}
    account:
      look_for: A thick-trunked palm with great arching, thread-hung fans on long stalks that have no teeth.
      description: The only tall palm native to Texas once formed forests along the lowest reaches of the Rio Grande. Nearly all were cleared for farming, and the best remaining grove is protected near Brownsville. It is planted widely in the southern half of the state.
      size: About 20 to 50 ft tall, with a trunk 1 to 2½ ft thick.
      leaves: Blades are 3½ to 6 ft long, folded along a stout midrib that bows downward, with pale fibers between the segments.
      flowers: Small, white and sweet-scented, in branched sprays about as long as the leaves, from March to May.
      fruit: Dull black, slightly flattened and nearly ¾ in wide, ripe in summer. Chachalacas and coyotes spread the seeds.
      bark: Crisscrossed with split leaf bases for many years, finally bare and gray.
      twigs: There are no branches. Dead leaves often hang beneath the crown.
      habitat: Silty river terraces and the banks of old channels (resacas) near the Gulf coast.
    similar:
      Sabal minor: Usually trunkless, with flatter, bluer fans and fruit half as wide.
  - id: 60
    latin: Sabal minor
    name: Dwarf palmetto
    other_names: [Bush palmetto, Bluestem palmetto, Swamp palmetto]
    synonyms: [Sabal louisiana, Sabal adansonii]
    states: AL AR FL GA LA MS NC OK SC TX
    frequency: common
    plant: {habit: shrub, form: palmetto, height_ft: [3, 10], spread: 1.2}
    leaf: {length_in: [12, 60], stalk: 1.1, sinus: 0.65, color: blue-green, underside: [green, pale]}
    flower: {posture: erect}
    fruit: {size_in: 0.33, posture: erect}
    bark: {color: gray-brown}
    account:
      look_for: Stiff, nearly flat blue-green fans on smooth stalks that rise straight from wet ground.
      description: The most widespread native palm, ranging from the Outer Banks to central Texas and the corner of Oklahoma. It can cover acres of bottomland and is most striking in winter, when the hardwoods overhead are bare. In Louisiana and Texas some plants raise a short trunk.
      size: Ordinarily 3 to 7 ft tall, or about 10 ft where a trunk develops.
      leaves: Fans 1 to 5 ft across with few or no threads. The midrib is very short, and a deep central gap often parts the blade in two.
      flowers: White and tiny, on a slender upright stalk that overtops the foliage from May to July.
      fruit: Glossy black, thin-fleshed and about ⅓ in wide, lasting into winter.
      bark: The stem is normally buried. Where it emerges, it is rough with old leaf bases.
      twigs: It has no twigs, and each unarmed leafstalk ends in a short point beneath the blade.
      habitat: Floodplain forests, swamp margins, stream banks and low maritime woods.
    similar:
      Serenoa repens: Has saw-toothed leafstalks and creeping stems that lie on the surface.
      Sabal palmetto: Young trunkless plants have a long, down-curved midrib and many loose threads.
      Rhapidophyllum hystrix: Fans are glossy dark green, and long needles guard the base.
  - id: 61
    latin: Sabal palmetto
    name: Cabbage palm
    other_names: [Cabbage palmetto, Sabal palm, Carolina palmetto]
    states: AL FL GA NC SC
    frequency: common
    plant: {habit: tree, form: palm, height_ft: [20, 90], spread: 0.35, bare_trunk: 0.7, stems: 1, density: dense}
    leaf: {length_in: [36, 72], stalk: 1.1, sinus: 0.7, color: green, details: [arched, threads, drooping]}
    fruit: {size_in: 0.4, posture: hanging}
    bark: {type: thatched, color: gray-brown, inner: brown}
    account:
      look_for: A ball-shaped crown of curved, thready fans on a single trunk, often latticed with old leaf bases.
      description: The state tree of both Florida and South Carolina grows throughout the Florida peninsula and hugs the coast north to Cape Fear. It survives fire, flood, salt spray and hurricanes. A seedling spends many years as a trunkless rosette before it begins to rise.
      size: Usually 20 to 50 ft tall, occasionally 90 ft, with a trunk 1 to 1½ ft thick from bottom to top.
      leaves: Dull green blades 3 to 6 ft long. The stalk continues as a midrib that arches downward, and the drooping segments fray into threads.
      flowers: Creamy, fragrant and under ¼ in wide, by the thousand on branching stalks as long as the leaves, in June and July.
      fruit: Round, black and a little over ⅓ in wide, in hanging sprays that draw robins and raccoons in fall.
      bark: At first covered with forked leaf bases called boots, where ferns take root. Older trunks are bare, gray-brown and finely cracked.
      twigs: The trunk does not branch. Leafstalks are toothless and up to 7 ft long.
      habitat: Hammocks, prairies, riverbanks, marsh edges and barrier island forests.
    similar:
      Sabal minor: Stays low, with flat bluish fans that have almost no midrib or threads.
      Serenoa repens: Smaller fans have no midrib, and the leafstalks are saw-toothed.
      Thrinax radiata: Has a much thinner trunk, flat round fans and white fruit.
