id: tour-125794
region: gangwon
lat: 37.195094
lng: 128.454997
address: 강원특별자치도 영월군 영월읍 단종로 190
importance: 3
category: history
placeType: tomb
designation: historic-site
era: joseon
worldHeritageId: 1319
closedWeekdays: [monday]
texts:
  ko:
    name: 영월 장릉
    description: 조선의 왕릉은 대개 서울 가까이에 있지만, 단종은 유배지였던 영월에 잠들어 있습니다. 숙부에게 왕위를 빼앗긴 소년 임금이 1457년 죽음을 맞자 후환이 두려워 아무도 나서지 못했고, 고을 관리 엄흥도가 몰래 시신을 거두어 이 산에 묻었습니다. 임금의 지위를 되찾은 것은 1698년의 일입니다. 능선 위의 봉분은 난간석도 없고 석물도 자그마합니다. 언덕 아래에서는 다른 왕릉에 없는, 끝까지 충절을 지킨 이들을 위한 제단과 비각을 볼 수 있습니다.
  en:
    name: Jangneung Royal Tomb, Yeongwol
    description: Most Joseon kings lie near Seoul, but Danjong rests where he was exiled. Deposed by his uncle, the boy king was put to death in 1457, and nobody dared touch the body until a local official, Eom Heung-do, secretly buried it on this hill. His royal title was restored only in 1698. The mound on the ridge has no stone railing, and its statues are small. Below it stand an altar and memorials to those who stayed loyal, something no other royal tomb has.
  ja:
    name: 寧越 荘陵
    description: 朝鮮の王陵の多くはソウルの近くにありますが、端宗は流刑地の寧越に眠っています。叔父に王位を奪われた少年王が1457年に命を絶たれると、誰もが後難を恐れるなか、地元の役人の厳興道がひそかに遺体をこの山に葬りました。王の称号が回復されたのは1698年のことです。尾根の上の墳丘には石の欄干がなく、石像も小ぶりです。丘の下には、ほかの王陵にはない、忠節を貫いた人々のための祭壇と碑閣があります。
  zh-Hans:
    name: 宁越庄陵
    description: 朝鲜王陵大多在首尔附近，端宗却长眠于他的流放地宁越。这位被叔父夺去王位的少年国王于1457年遇害，众人害怕牵连，不敢收尸，是当地小吏严兴道偷偷把他葬在了这座山上。直到1698年，他才恢复王号。山脊上的坟丘没有石栏，石像也很小巧。山下设有纪念忠臣的祭坛和碑阁，这是其他王陵所没有的。
  es:
    name: Tumba Real Jangneung de Yeongwol
    description: Casi todos los reyes de Joseon yacen cerca de Seúl, pero Danjong descansa donde fue desterrado. Depuesto por su tío, el joven rey fue ejecutado en 1457, y nadie se atrevió a tocar el cuerpo hasta que un funcionario local, Eom Heung-do, lo enterró en secreto en esta colina. No recuperó su título hasta 1698. El túmulo de la cresta carece de baranda de piedra y sus estatuas son pequeñas. Abajo hay un altar y memoriales para quienes le fueron leales, algo único entre las tumbas reales.
  pt:
    name: Túmulo Real Jangneung de Yeongwol
    description: Quase todos os reis de Joseon jazem perto de Seul, mas Danjong descansa onde foi exilado. Deposto pelo tio, o rei menino foi executado em 1457, e ninguém ousou tocar no corpo até que um funcionário local, Eom Heung-do, o enterrou em segredo nesta colina. Seu título só foi restituído em 1698. O túmulo no alto não tem balaustrada de pedra, e as estátuas são pequenas. Embaixo há um altar e memoriais aos que lhe foram leais, algo único entre os túmulos reais.
  vi:
    name: Lăng Jangneung ở Yeongwol
    description: Phần lớn vua Joseon an nghỉ gần Seoul, riêng Danjong nằm lại nơi bị lưu đày. Bị chú ruột cướp ngôi, vị vua trẻ bị xử tử năm 1457, và không ai dám chạm vào thi hài cho đến khi viên chức địa phương Eom Heung-do lén chôn cất trên đồi này. Mãi đến năm 1698 ông mới được phục hồi vương hiệu. Gò mộ trên sống đồi không có lan can đá, tượng cũng nhỏ. Dưới chân đồi có đàn tế và nhà bia tưởng nhớ các trung thần, điều không lăng vua nào khác có.
  th:
    name: สุสานหลวงชังนึงแห่งย็องวอล
    description: กษัตริย์โชซอนส่วนใหญ่มีสุสานใกล้โซล แต่พระเจ้าทันจงบรรทมอยู่ในแดนเนรเทศ ยุวกษัตริย์ผู้ถูกพระปิตุลาชิงบัลลังก์ถูกปลงพระชนม์ใน ค.ศ. 1457 ไม่มีใครกล้าแตะพระศพ จนออมฮึงโด ขุนนางท้องถิ่น ลอบนำมาฝังบนเนินนี้ พระองค์ได้คืนฐานะกษัตริย์เมื่อ ค.ศ. 1698 เนินสุสานบนสันเขาไม่มีราวหิน และรูปสลักก็มีขนาดเล็ก ด้านล่างมีแท่นบูชาและอนุสรณ์แด่ผู้จงรักภักดี ซึ่งไม่พบในสุสานหลวงแห่งอื่น
  id:
    name: Makam Raja Jangneung, Yeongwol
    description: Kebanyakan raja Joseon dimakamkan dekat Seoul, tetapi Danjong bersemayam di tempat pembuangannya. Digulingkan pamannya, raja belia itu dihukum mati pada 1457, dan tak seorang pun berani menyentuh jasadnya sampai pejabat setempat, Eom Heung-do, diam-diam menguburkannya di bukit ini. Gelarnya baru dipulihkan pada 1698. Gundukan di punggung bukit tidak berpagar batu, dan patung-patungnya kecil. Di bawahnya ada altar dan tugu bagi mereka yang tetap setia, sesuatu yang tidak dimiliki makam raja lain.
