id: tour-129480
region: gyeongnam
lat: 34.912548
lng: 127.857356
address: 경상남도 남해군 고현면 남해대로 3829
importance: 2
category: history
placeType: historic-site
designation: historic-site
era: joseon
texts:
  ko:
    name: 관음포 이충무공 유적
    description: '7년에 걸친 임진왜란은 이 앞바다에서 끝났습니다. 1598년 겨울, 조선과 명나라의 연합 함대는 철수하려는 일본 수군과 노량에서 맞붙어 관음포까지 몰아붙였습니다. 승리를 눈앞에 두고 총탄에 맞은 이순신은 싸움이 급하니 자신의 죽음을 알리지 말라는 말을 남겼습니다. 그의 유해가 처음 뭍에 오른 이곳에 1832년 후손이 비를 세웠습니다. 비각의 현판에는 큰 별이 바다에 떨어졌다고 적혀 있습니다. 솔숲 길 끝의 누각까지 걸으면 그 바다가 내려다보입니다.'
  en:
    name: Admiral Yi Sun-sin Site at Gwaneumpo
    description: Seven years of war ended in these waters. In the winter of 1598, Korean and Ming Chinese ships engaged the withdrawing Japanese fleet at Noryang and drove it into Gwaneumpo Bay. With victory near, Admiral Yi Sun-sin was shot, and asked that his death be concealed while the battle raged. His body first came ashore here, where a descendant raised a memorial in 1832. A signboard reads, a great star fell into the sea. Follow the pine path to a pavilion overlooking the scene.
  ja:
    name: 観音浦 李忠武公遺跡
    description: '7年に及んだ文禄・慶長の役は、この沖で終わりました。1598年の冬、朝鮮と明の連合艦隊は撤退を図る日本の水軍と露梁で戦い、観音浦へ追い込みました。勝利を目前に銃弾を受けた李舜臣は、戦いのさなかだから自分の死を知らせるなと言い残しました。遺体が最初に陸へ上げられたこの地に、1832年、子孫が碑を建てました。扁額には「大きな星が海に落ちた」と記されています。松林の道の先の楼閣から、その海を見渡せます。'
  zh-Hans:
    name: 观音浦李忠武公遗址
    description: 持续七年的战争就结束在这片海上。1598年冬，朝鲜与明朝的联合舰队在露梁截击准备撤退的日本水军，把对方逼入观音浦。胜利在望之际，李舜臣中弹，留下“战方急，勿言我死”的遗言。他的遗体最先在这里上岸，1832年，其后人在此立碑。碑阁的匾额上写着“大星殒海”。沿松林小路走到尽头的楼阁，便能俯瞰当年的战场。
  es:
    name: Sitio del almirante Yi Sun-sin en Gwaneumpo
    description: Siete años de guerra terminaron en estas aguas. En el invierno de 1598, naves coreanas y de la China Ming atacaron en Noryang a la flota japonesa en retirada y la empujaron a la bahía de Gwaneumpo. Cerca ya de la victoria, Yi Sun-sin recibió un disparo y pidió ocultar su muerte mientras durase el combate. Su cuerpo tocó tierra aquí, donde un descendiente alzó una estela en 1832. Un letrero dice que una gran estrella cayó al mar. El sendero de pinos lleva a un pabellón que domina el escenario.
  pt:
    name: Sítio do Almirante Yi Sun-sin em Gwaneumpo
    description: Sete anos de guerra terminaram nestas águas. No inverno de 1598, navios coreanos e da China Ming enfrentaram em Noryang a frota japonesa em retirada e a empurraram para a baía de Gwaneumpo. Perto da vitória, Yi Sun-sin foi baleado e pediu que ocultassem sua morte enquanto durasse o combate. Seu corpo chegou à terra aqui, onde um descendente ergueu uma estela em 1832. Uma placa diz que uma grande estrela caiu no mar. A trilha de pinheiros leva a um pavilhão com vista para o cenário.
  vi:
    name: Di tích đô đốc Yi Sun-sin ở Gwaneumpo
    description: Bảy năm chiến tranh đã kết thúc trên vùng biển này. Mùa đông năm 1598, liên quân Joseon và nhà Minh đánh hạm đội Nhật đang rút lui ở Noryang, dồn họ vào vịnh Gwaneumpo. Khi chiến thắng đã gần, đô đốc Yi Sun-sin trúng đạn và dặn giấu tin mình chết vì trận đánh còn gấp. Thi hài ông được đưa lên bờ đầu tiên tại đây, nơi một hậu duệ dựng bia năm 1832. Tấm biển ghi rằng một ngôi sao lớn đã rơi xuống biển. Lối đi giữa rừng thông dẫn tới lầu nhìn ra chiến trường xưa.
  th:
    name: อนุสรณ์สถานอีซุนชินที่ควานึมโพ
    description: สงครามเจ็ดปีสิ้นสุดลงในน่านน้ำนี้ ฤดูหนาว ค.ศ. 1598 กองเรือโชซอนและหมิงปะทะกองเรือญี่ปุ่นที่กำลังถอนทัพที่โนรยัง และไล่ต้อนเข้าอ่าวควานึมโพ ขณะใกล้ชนะ แม่ทัพอีซุนชินถูกยิงและสั่งให้ปิดข่าวการตายของตนเพราะศึกยังคับขัน ร่างของเขาขึ้นฝั่งครั้งแรกที่นี่ และทายาทได้ตั้งศิลาจารึกไว้ใน ค.ศ. 1832 ป้ายเขียนว่า ดาวดวงใหญ่ร่วงลงทะเล เดินตามทางป่าสนไปจะถึงศาลาที่มองเห็นสมรภูมิ
  id:
    name: Situs Laksamana Yi Sun-sin di Gwaneumpo
    description: Perang tujuh tahun berakhir di perairan ini. Pada musim dingin 1598, kapal Korea dan Tiongkok Ming menghadang armada Jepang yang hendak mundur di Noryang dan mendesaknya ke Teluk Gwaneumpo. Menjelang kemenangan, Laksamana Yi Sun-sin tertembak dan meminta kematiannya dirahasiakan selama pertempuran berlangsung. Jenazahnya pertama kali didaratkan di sini, tempat seorang keturunannya mendirikan prasasti pada 1832. Sebuah papan berbunyi, bintang besar jatuh ke laut. Ikuti jalan berpinus menuju paviliun yang menghadap lokasi pertempuran.
