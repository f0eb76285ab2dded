id: tour-129679
region: daegu
lat: 35.701187
lng: 128.371897
address: 대구광역시 달성군 구지면 도동서원로 1
importance: 2
category: history
placeType: confucian-school
designation: historic-site
era: joseon
worldHeritageId: 1498
texts:
  ko:
    name: 도동서원
    description: 도동은 성리학의 도가 동쪽으로 왔다는 뜻입니다. 배운 대로 사는 일을 중히 여기다 사화로 목숨을 잃은 학자 김굉필을 기려 1605년에 세웠습니다. 400년 된 은행나무를 지나면 누각과 강당, 사당이 낙동강을 향해 한 줄로 놓여 있습니다. 안으로 드는 문은 갓 쓴 선비가 고개를 숙여야 할 만큼 낮습니다. 엄격한 배치 속에 숨은 장난기도 찾아보십시오. 조각보처럼 돌을 짜 맞춘 강당 기단에 용 머리와 다람쥐를 닮은 작은 짐승이 새겨져 있습니다.
  en:
    name: Dodong Seowon Confucian Academy
    description: "Dodong means the Way has come east. The academy was built in 1605 for Kim Goeng-pil, a scholar who insisted on living by what he learned and died in a political purge. Beyond a four-hundred-year-old ginkgo, the pavilion, lecture hall and shrine form a straight line facing the Nakdong River. The inner gate is so low that a scholar in his hat had to bow. Look for playfulness amid the discipline: the hall's base is a patchwork of fitted stones, with dragon heads and tiny squirrel-like creatures."
  ja:
    name: 道東書院
    description: 道東とは、儒学の道が東へ来たという意味です。学んだとおりに生きることを重んじ、政争で命を落とした学者、金宏弼をまつって1605年に建てられました。樹齢400年のイチョウを過ぎると、楼閣、講堂、祠堂が洛東江に向かって一直線に並びます。中門は、冠をかぶった学者が頭を下げなければ通れない低さです。厳格さの中の遊び心も探してください。パッチワークのように石を組んだ講堂の基壇に、龍の頭やリスに似た小さな獣が彫られています。
  zh-Hans:
    name: 道东书院
    description: '“道东”意为儒家之道传到了东方。书院建于1605年，奉祀讲求躬行所学、最终死于士祸的学者金宏弼。走过一棵四百年的银杏，只见门楼、讲堂和祠堂面朝洛东江排成一线。中门十分低矮，戴冠的儒生必须低头才能通过。严整之中也藏着童趣：讲堂的台基像拼布一样由各色石块嵌合而成，上面雕着龙头和形似松鼠的小兽。'
  es:
    name: Academia confuciana Dodong Seowon
    description: 'Dodong significa que el Camino llegó al este. La academia se construyó en 1605 en honor de Kim Goeng-pil, erudito empeñado en vivir según lo aprendido y muerto en una purga. Tras un ginkgo de cuatrocientos años, el pabellón, el aula y el santuario se alinean frente al río Nakdong. La puerta interior es tan baja que un letrado con sombrero debía inclinarse. Busque el humor entre tanta disciplina: la base del aula es un mosaico de piedras encajadas, con cabezas de dragón y animalitos parecidos a ardillas.'
  pt:
    name: Academia Confuciana Dodong Seowon
    description: 'Dodong significa que o Caminho chegou ao leste. A academia foi construída em 1605 em honra de Kim Goeng-pil, erudito que fazia questão de viver o que aprendia e morreu num expurgo. Depois de um ginkgo de quatrocentos anos, o pavilhão, o salão de aulas e o santuário se alinham diante do rio Nakdong. O portão interno é tão baixo que um letrado de chapéu precisava se curvar. Procure o humor em meio à disciplina: a base do salão é um mosaico de pedras encaixadas, com cabeças de dragão e bichinhos parecidos com esquilos.'
  vi:
    name: Học viện Nho giáo Dodong Seowon
    description: 'Dodong nghĩa là Đạo đã đến phương đông. Trường được dựng năm 1605 để thờ Kim Goeng-pil, nhà nho chủ trương sống đúng điều mình học và mất trong một cuộc thanh trừng. Qua cây ngân hạnh bốn trăm tuổi, lầu cổng, giảng đường và đền thờ xếp thẳng hàng hướng ra sông Nakdong. Cổng trong thấp đến mức nho sinh đội mũ phải cúi đầu. Hãy tìm nét tinh nghịch giữa sự nghiêm cẩn: nền giảng đường ghép đá như vải chắp, có đầu rồng và những con thú nhỏ giống sóc.'
  th:
    name: สำนักขงจื๊อโทดงซอวอน
    description: โทดงแปลว่าวิถีขงจื๊อมาถึงตะวันออกแล้ว สำนักนี้สร้างใน ค.ศ. 1605 เพื่อรำลึกถึงคิมเควงพิล ปราชญ์ผู้ยึดการปฏิบัติตามที่เรียนและเสียชีวิตในการกวาดล้างทางการเมือง ถัดจากแปะก๊วยอายุสี่ร้อยปี ศาลา หอบรรยาย และศาลเรียงเป็นแนวตรงหันสู่แม่น้ำนักดง ประตูชั้นในเตี้ยจนบัณฑิตสวมหมวกต้องก้มศีรษะ ลองหาอารมณ์ขันในความเคร่งครัด ฐานหอบรรยายต่อหินเหมือนผ้าปะ มีหัวมังกรและสัตว์ตัวเล็กคล้ายกระรอก
  id:
    name: Akademi Konfusianisme Dodong Seowon
    description: 'Dodong berarti Jalan Kebenaran telah tiba di timur. Akademi ini dibangun pada 1605 untuk Kim Goeng-pil, cendekiawan yang teguh mengamalkan ilmunya dan tewas dalam pembersihan politik. Selepas ginkgo berusia empat ratus tahun, paviliun, aula kuliah, dan tempat pemujaan berbaris lurus menghadap Sungai Nakdong. Gerbang dalamnya begitu rendah sehingga sarjana bertopi harus menunduk. Carilah sisi jenaka di tengah ketertiban: dasar aula tersusun seperti kain perca dari batu, dengan kepala naga dan makhluk kecil mirip tupai.'
