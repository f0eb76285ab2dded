id: tour-126402
region: jeonnam
lat: 35.310291
lng: 126.751776
address: 전남 장성군 황룡면 필암서원로 184
importance: 2
category: history
placeType: confucian-school
designation: historic-site
era: joseon
worldHeritageId: 1498
texts:
  ko:
    name: 필암서원
    description: 김인후는 세자 시절의 인종을 가르친 학자로, 인종이 즉위한 지 한 해도 못 되어 세상을 떠나자 고향 장성에 머물며 다시는 벼슬하지 않았습니다. 그를 기려 1590년에 세운 서원이 1672년 이 평지로 옮겨 왔고, 지금은 세계유산입니다. 문루인 확연루를 지나면 강당이 입구를 등지고 있는데, 스승을 모신 사당을 늘 마주 보게 한 배치입니다. 마당의 작은 건물 경장각은 인종이 그에게 그려 준 대나무 그림의 목판을 보관하려고 지은 것입니다.
  en:
    name: Piram Seowon Confucian Academy
    description: Kim In-hu tutored the future King Injong. When his pupil died less than a year into his reign, Kim stayed home in Jangseong and never served again. The academy founded in his honour in 1590 moved to this level site in 1672 and is now World Heritage. Beyond the gate pavilion, notice that the lecture hall turns its back on you, so that students always faced the master's shrine. Little Gyeongjanggak, in the courtyard, was built for the woodblock of a bamboo painting Injong gave him.
  ja:
    name: 筆巌書院
    description: 金麟厚は世子時代の仁宗を教えた学者です。仁宗が即位から一年足らずで世を去ると、故郷の長城にとどまり、二度と官職に就きませんでした。彼をたたえて1590年に建てられた書院は1672年にこの平地へ移され、今は世界遺産です。楼門をくぐると、講堂が入り口に背を向けていることに気づきます。学生がいつも師の祠と向き合うための配置です。庭の小さな敬蔵閣は、仁宗が彼に贈った竹の絵の版木を納めるために建てられました。
  zh-Hans:
    name: 笔岩书院
    description: 金麟厚曾是仁宗做世子时的老师。仁宗即位不到一年便去世，他从此留居故乡长城，再未出仕。为纪念他而于1590年创建的书院，在1672年迁到这片平地，如今已是世界遗产。穿过门楼，您会发现讲堂背对着入口，这样的布局是为了让学生始终面向供奉先师的祠堂。院中小巧的敬藏阁，是为保存仁宗赠给他的墨竹图的木刻版而建的。
  es:
    name: Academia Confuciana Piram Seowon
    description: Kim In-hu fue preceptor del futuro rey Injong. Cuando su discípulo murió sin cumplir un año de reinado, se quedó en su Jangseong natal y no volvió a ocupar cargos. La academia fundada en su honor en 1590 se trasladó a este llano en 1672 y hoy es Patrimonio Mundial. Tras el pabellón de entrada, note que el aula le da la espalda, para que los alumnos miraran siempre al santuario del maestro. El pequeño Gyeongjanggak se construyó para la plancha de madera de una pintura de bambú que Injong le regaló.
  pt:
    name: Academia Confuciana Piram Seowon
    description: Kim In-hu foi preceptor do futuro rei Injong. Quando o discípulo morreu, com menos de um ano de reinado, ele ficou em sua Jangseong natal e nunca mais ocupou cargos. A academia fundada em sua honra em 1590 mudou-se para este terreno plano em 1672 e hoje é Patrimônio Mundial. Após o pavilhão de entrada, note que a sala de aulas lhe dá as costas, para que os alunos olhassem sempre o santuário do mestre. O pequeno Gyeongjanggak foi erguido para a matriz de madeira de uma pintura de bambu que Injong lhe deu.
  vi:
    name: Học viện Nho giáo Piram Seowon
    description: Kim In-hu là thầy dạy vua Injong thuở còn là thế tử. Khi học trò qua đời sau chưa đầy một năm trị vì, ông ở lại quê nhà Jangseong và không bao giờ ra làm quan nữa. Học viện lập năm 1590 để tôn vinh ông được dời về khu đất bằng này năm 1672, nay là Di sản Thế giới. Qua lầu cổng, bạn sẽ thấy giảng đường quay lưng ra ngoài, để học trò luôn hướng về đền thờ thầy. Gác nhỏ Gyeongjanggak trong sân được dựng để giữ bản khắc gỗ bức tranh trúc vua Injong tặng ông.
  th:
    name: สำนักขงจื๊อพีรัมซอวอน
    description: คิมอินฮูเป็นพระอาจารย์ของพระเจ้าอินจงครั้งยังเป็นรัชทายาท เมื่อศิษย์สวรรคตหลังครองราชย์ไม่ถึงปี ท่านก็อยู่ที่บ้านเกิดในชังซองและไม่รับราชการอีกเลย สำนักที่ตั้งขึ้นเป็นเกียรติแก่ท่านใน ค.ศ. 1590 ย้ายมายังที่ราบนี้ใน ค.ศ. 1672 และปัจจุบันเป็นมรดกโลก เมื่อผ่านหอประตูจะเห็นว่าหอบรรยายหันหลังให้ทางเข้า เพื่อให้ศิษย์หันหน้าสู่ศาลของอาจารย์เสมอ หอคยองจังกักหลังเล็กในลานสร้างไว้เก็บแม่พิมพ์ไม้ของภาพไผ่ที่พระเจ้าอินจงประทานแก่ท่าน
  id:
    name: Akademi Konfusianisme Piram Seowon
    description: Kim In-hu adalah guru calon Raja Injong. Ketika muridnya wafat sebelum genap setahun bertakhta, ia menetap di kampungnya, Jangseong, dan tak pernah menjabat lagi. Akademi yang didirikan untuk menghormatinya pada 1590 dipindahkan ke tanah datar ini pada 1672 dan kini menjadi Warisan Dunia. Selepas paviliun gerbang, perhatikan aula belajar yang membelakangi Anda, agar murid selalu menghadap kuil sang guru. Gyeongjanggak yang mungil di halaman dibangun untuk menyimpan cetakan kayu lukisan bambu pemberian Injong.
