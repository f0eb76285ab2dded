id: tour-125990
region: chungnam
lat: 36.7121
lng: 126.5486
address: 충청남도 서산시 해미면 남문2로 143
importance: 3
category: history
placeType: fortress
designation: historic-site
era: joseon
isTop100: true
texts:
  ko:
    name: 해미읍성
    description: 서해안에 들끓던 왜구를 막으려고 15세기에 쌓은 성으로, 230여 년 동안 충청도 육군의 사령부였습니다. 둘레 약 1.8킬로미터의 성벽은 아래에 큰 돌을 놓고 위로 갈수록 작은 돌을 올렸으며, 밖에는 가시 많은 탱자나무를 둘러 심었습니다. 지금은 아이들이 연을 날리는 잔디밭이지만 19세기에는 많은 천주교 신자가 여기에 갇혔다가 처형되었습니다. 무지개 모양의 남문으로 들어가, 신자들을 매달았다고 전하는 옥사 앞 회화나무 앞에 잠시 서 보시기 바랍니다.
  en:
    name: Haemieupseong Walled Town
    description: Built in the fifteenth century against pirate raids on the west coast, this fortress was the army headquarters of Chungcheong Province for some 230 years. Its 1.8-kilometre wall rises from large stones to small, and was once ringed with thorny orange trees. Children now fly kites on the lawns, but in the nineteenth century many Catholics were imprisoned here and executed. Enter by the arched south gate and pause at the old pagoda tree outside the jail, from whose branches the prisoners are said to have been hung.
  ja:
    name: 海美邑城
    description: 西海岸を荒らす倭寇に備えて十五世紀に築かれ、230年余り忠清道の陸軍司令部が置かれた城です。周囲約1.8キロメートルの城壁は下に大きな石、上ほど小さな石を積み、外側にはとげの多いカラタチを巡らせていました。今は子どもがたこを揚げる芝生ですが、十九世紀には多くのカトリック信者がここに捕らえられ、処刑されました。アーチ形の南門から入り、信者をつるしたと伝わる獄舎の前のエンジュの木のそばで足を止めてみてください。
  zh-Hans:
    name: 海美邑城
    description: 这座城建于十五世纪，用来防御侵扰西海岸的倭寇，曾作为忠清道的陆军指挥部达二百三十多年。城墙周长约1.8公里，下部用大石，越往上石块越小，墙外还曾种满带刺的枳树。如今孩子们在草坪上放风筝，而在十九世纪，许多天主教徒在这里被囚禁并遭处决。请从拱形的南门入城，在牢房前的老槐树下停留片刻，相传当年教徒就被吊在它的枝头。
  es:
    name: Ciudadela de Haemieupseong
    description: Levantada en el siglo quince contra los piratas de la costa oeste, esta fortaleza fue el cuartel general del ejército de Chungcheong durante unos 230 años. Su muralla de 1,8 kilómetros pasa de piedras grandes abajo a pequeñas arriba, y estuvo rodeada de naranjos espinosos. Hoy los niños vuelan cometas en el césped, pero en el siglo diecinueve muchos católicos fueron encarcelados aquí y ejecutados. Entre por el arco de la puerta sur y deténgase ante la vieja sófora de la cárcel, de cuyas ramas, según cuentan, colgaban a los presos.
  pt:
    name: Cidadela de Haemieupseong
    description: Erguida no século quinze contra os piratas da costa oeste, esta fortaleza foi o quartel-general do exército de Chungcheong por cerca de 230 anos. A muralha de 1,8 quilômetro tem pedras grandes embaixo e pequenas em cima, e já foi cercada de laranjeiras espinhosas. Hoje as crianças soltam pipa no gramado, mas no século dezenove muitos católicos foram presos aqui e executados. Entre pelo arco do portão sul e pare diante da velha sófora da prisão, em cujos galhos, segundo contam, os presos eram pendurados.
  vi:
    name: Thành Haemieupseong
    description: Được xây vào thế kỷ mười lăm để chống cướp biển ở bờ tây, tòa thành này là bộ chỉ huy lục quân đạo Chungcheong trong khoảng 230 năm. Tường thành dài 1,8 kilômét xếp đá lớn ở dưới, đá nhỏ ở trên, xưa có hàng cam gai bao quanh. Nay trẻ em thả diều trên bãi cỏ, nhưng vào thế kỷ mười chín nhiều tín đồ Công giáo đã bị giam ở đây rồi hành quyết. Hãy vào qua cổng vòm phía nam và dừng bên cây hòe già trước nhà ngục, nơi tương truyền tù nhân từng bị treo lên cành.
  th:
    name: เมืองป้อมแฮมีอึบซอง
    description: ป้อมนี้สร้างในศตวรรษที่สิบห้าเพื่อรับมือโจรสลัดชายฝั่งตะวันตก และเป็นกองบัญชาการทัพบกของมณฑลชุงช็องราว 230 ปี กำแพงยาว 1.8 กิโลเมตรเรียงหินก้อนใหญ่ไว้ล่างและก้อนเล็กไว้บน เดิมมีต้นส้มหนามปลูกล้อม ทุกวันนี้เด็ก ๆ เล่นว่าวบนสนามหญ้า แต่ในศตวรรษที่สิบเก้าชาวคาทอลิกจำนวนมากถูกขังที่นี่และถูกประหาร เข้าทางซุ้มโค้งของประตูใต้ แล้วหยุดที่ต้นไม้เก่าแก่หน้าคุก ซึ่งเล่ากันว่านักโทษเคยถูกแขวนไว้กับกิ่ง
  id:
    name: Kota Benteng Haemieupseong
    description: Dibangun pada abad kelima belas untuk menangkal bajak laut di pesisir barat, benteng ini menjadi markas tentara Provinsi Chungcheong selama sekitar 230 tahun. Tembok sepanjang 1,8 kilometer disusun dari batu besar di bawah hingga batu kecil di atas, dan dulu dikelilingi pohon jeruk berduri. Kini anak-anak bermain layang-layang di rumputnya, tetapi pada abad kesembilan belas banyak umat Katolik ditahan di sini lalu dieksekusi. Masuklah lewat gerbang lengkung selatan dan berhentilah di pohon tua depan penjara, tempat para tahanan konon digantung.
