id: tour-127447
region: gyeonggi
lat: 37.208133
lng: 126.989272
address: 경기도 화성시 효행로481번길 21
importance: 2
category: history
placeType: tomb
designation: historic-site
era: joseon
worldHeritageId: 1319
texts:
  ko:
    name: 융릉과 건릉
    description: 아버지와 아들이 한 숲에 잠들어 있습니다. 융릉의 주인은 1762년 부왕의 명으로 뒤주에 갇혀 숨진 사도세자와, 그 비극을 한중록에 남긴 혜경궁 홍씨입니다. 어려서 아버지를 잃은 정조는 왕이 된 뒤 1789년 무덤을 이곳으로 옮기고, 모란과 연꽃을 새긴 돌로 왕릉 못지않게 꾸몄습니다. 가까운 수원 화성도 이 일에서 비롯되었습니다. 소나무와 참나무 사이의 길을 따라가면 정조 자신이 왕비와 함께 묻힌 건릉이 나옵니다. 두 능 모두 세계유산입니다.
  en:
    name: Yungneung and Geolleung Royal Tombs
    description: A father and son share this forest. Yungneung holds Crown Prince Sado, who died locked in a rice chest in 1762, and Lady Hyegyeong, whose memoirs record the tragedy. Their son, King Jeongjo, moved the grave here in 1789 and gave it stonework fit for a king, carved with peonies and lotuses. The move also led him to build Suwon's fortress. Follow the path through pines and oaks to Geolleung, where Jeongjo himself lies with his queen. Both tombs are World Heritage.
  ja:
    name: 隆陵と健陵
    description: 父と子が同じ森に眠っています。隆陵には、1762年に米びつに閉じ込められて亡くなった思悼世子と、その悲劇を回想録に残した恵慶宮洪氏が葬られています。息子の正祖は1789年に墓をここへ移し、牡丹や蓮を刻んだ石で王陵に劣らず飾りました。水原華城の建設も、この移葬がきっかけです。松とクヌギの林の道をたどると、正祖自身が王妃と眠る健陵に着きます。どちらも世界遺産です。
  zh-Hans:
    name: 隆陵与健陵
    description: 一对父子长眠在同一片树林里。隆陵安葬着1762年被关进米柜而死的思悼世子，以及用回忆录记下这场悲剧的惠庆宫洪氏。他们的儿子正祖于1789年把墓迁到这里，并以雕有牡丹和莲花的石饰装点，规格不逊于王陵。水原华城的兴建也由此而起。沿着松树与橡树间的小路前行，便是正祖本人与王妃合葬的健陵。两座陵墓都是世界遗产。
  es:
    name: Tumbas reales Yungneung y Geolleung
    description: Un padre y un hijo comparten este bosque. En Yungneung yacen el príncipe heredero Sado, que murió encerrado en un arcón de arroz en 1762, y la dama Hyegyeong, cuyas memorias narran la tragedia. Su hijo, el rey Jeongjo, trasladó aquí la tumba en 1789 y le dio una cantería digna de un rey, con peonías y lotos tallados. El traslado lo llevó también a construir la fortaleza de Suwon. Siga entre pinos y robles hasta Geolleung, donde reposa el propio Jeongjo con su reina. Ambas son Patrimonio Mundial.
  pt:
    name: Túmulos reais Yungneung e Geolleung
    description: Pai e filho dividem este bosque. Em Yungneung jazem o príncipe herdeiro Sado, que morreu trancado numa arca de arroz em 1762, e a dama Hyegyeong, cujas memórias narram a tragédia. O filho deles, o rei Jeongjo, trouxe o túmulo para cá em 1789 e lhe deu uma cantaria digna de um rei, com peônias e lótus esculpidos. A mudança também o levou a erguer a fortaleza de Suwon. Siga entre pinheiros e carvalhos até Geolleung, onde o próprio Jeongjo repousa com sua rainha. Ambos são Patrimônio Mundial.
  vi:
    name: Lăng Yungneung và Geolleung
    description: Hai cha con cùng yên nghỉ trong khu rừng này. Yungneung là nơi an táng thế tử Sado, người chết vì bị nhốt trong thùng gạo năm 1762, và bà Hyegyeong, người ghi lại bi kịch ấy trong hồi ký. Con trai họ, vua Jeongjo, dời mộ về đây năm 1789 và cho chạm đá hình mẫu đơn, hoa sen xứng với bậc đế vương. Việc dời mộ cũng dẫn tới việc xây thành Suwon. Hãy theo lối đi giữa thông và sồi tới Geolleung, nơi chính Jeongjo nằm cùng vương hậu. Cả hai lăng đều là Di sản Thế giới.
  th:
    name: สุสานหลวงยุงนึงและคอลลึง
    description: พ่อกับลูกพักอยู่ในป่าผืนเดียวกัน ยุงนึงเป็นสุสานขององค์รัชทายาทซาโดซึ่งสิ้นพระชนม์ในหีบข้าวเมื่อ ค.ศ. 1762 และพระชายาฮเยกยองผู้บันทึกโศกนาฏกรรมนั้นไว้ พระเจ้าชองโจผู้เป็นโอรสทรงย้ายสุสานมาใน ค.ศ. 1789 และประดับหินสลักลายโบตั๋นกับดอกบัวสมเกียรติกษัตริย์ การย้ายครั้งนี้ยังนำไปสู่การสร้างป้อมเมืองซูวอน เดินผ่านดงสนและโอ๊กไปจะถึงคอลลึง ที่พระเจ้าชองโจบรรทมอยู่กับพระมเหสี สุสานทั้งสองเป็นมรดกโลก
  id:
    name: Makam Kerajaan Yungneung dan Geolleung
    description: Ayah dan anak berbagi hutan ini. Di Yungneung bersemayam Putra Mahkota Sado, yang wafat terkurung dalam peti beras pada 1762, dan Putri Hyegyeong, yang mencatat tragedi itu dalam memoarnya. Putra mereka, Raja Jeongjo, memindahkan makam ke sini pada 1789 dan menghiasinya selayak makam raja, dengan ukiran peoni dan teratai. Pemindahan itu juga mendorongnya membangun benteng Suwon. Ikuti jalan di antara pinus dan ek menuju Geolleung, tempat Jeongjo sendiri terbaring bersama ratunya. Keduanya merupakan Warisan Dunia.
