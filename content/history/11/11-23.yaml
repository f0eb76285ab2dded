- id: 2012-baengnokdam-designated
  year: 2012
  calendar: gregorian
  isDesignation: true
  placeIds: [tour-127635]
  source:
    dataset: khs
    reference: '1353900000090'
  texts:
    ko:
      title: 백록담, 명승이 되다
      summary: 남한에서 가장 높은 한라산 꼭대기의 화구호 백록담이 명승으로 지정되었습니다. 신선이 흰 사슴과 함께 노닐었다는 전설에서 그 이름이 나왔습니다.
    en:
      title: Hallasan's crater lake becomes a Scenic Site
      summary: Baengnokdam, the crater lake on the summit of South Korea's highest mountain, was designated a Scenic Site. Its name means white deer lake, after a legend of immortals who roamed its shores with white deer.
    ja:
      title: 白鹿潭が名勝に
      summary: 韓国最高峰、漢拏山の頂にある火口湖の白鹿潭が名勝に指定されました。その名は、仙人が白い鹿と遊んだという伝説に由来します。
    zh-Hans:
      title: 白鹿潭列为名胜
      summary: 韩国最高峰汉拿山顶的火山口湖白鹿潭被指定为名胜。湖名源于仙人与白鹿在此嬉游的传说。
    es:
      title: El lago del Hallasan, Sitio Escénico
      summary: Se declaró Sitio Paisajístico Baengnokdam, el lago de cráter en la cima de la montaña más alta de Corea del Sur. Su nombre, lago del ciervo blanco, viene de una leyenda de inmortales que paseaban por sus orillas con ciervos blancos.
    pt:
      title: O lago do Hallasan vira Sítio Paisagístico
      summary: Foi declarado Sítio Paisagístico Baengnokdam, o lago de cratera no cume da montanha mais alta da Coreia do Sul. O nome, lago do cervo branco, vem de uma lenda de imortais que passeavam por suas margens com cervos brancos.
    vi:
      title: Hồ Baengnokdam thành danh thắng
      summary: Hồ miệng núi lửa Baengnokdam trên đỉnh Hallasan, núi cao nhất Hàn Quốc, được xếp hạng danh thắng. Tên hồ nghĩa là đầm hươu trắng, theo truyền thuyết các tiên dạo chơi ven hồ cùng hươu trắng.
    th:
      title: ขึ้นทะเบียนทะเลสาบแพงนกดัม
      summary: ทะเลสาบปล่องภูเขาไฟแพ็งนกดัมบนยอดฮัลลาซัน ภูเขาสูงสุดของเกาหลีใต้ ได้ขึ้นทะเบียนเป็นแหล่งทัศนียภาพ ชื่อแปลว่าสระกวางขาว ตามตำนานเซียนที่มาเที่ยวเล่นริมน้ำกับกวางขาว
    id:
      title: Danau kawah Hallasan dilindungi
      summary: Baengnokdam, danau kawah di puncak gunung tertinggi Korea Selatan, ditetapkan sebagai Situs Panorama. Namanya berarti danau rusa putih, dari legenda para dewa yang bermain bersama rusa putih di tepinya.
