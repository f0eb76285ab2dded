- id: 1517-rites-at-danjong-grave
  year: 1517
  calendar: gregorian
  lunarDate: { year: 1516, month: 12, day: 10 }
  placeIds: [tour-125794]
  source:
    dataset: annals
    reference: wka_11112010_002
  texts:
    ko:
      title: 단종의 무덤에 올린 제사
      summary: 중종이 승지를 영월로 보내, 숙부에게 왕위를 빼앗기고 죽은 지 59년 된 단종의 무덤에 제사를 지냈습니다. 오래 버려져 있던 이 무덤은 1698년에야 장릉이라는 왕릉이 되었습니다.
    en:
      title: Rites at a boy king's grave
      summary: King Jungjong sent a secretary to Yeongwol to make offerings at the grave of Danjong, who had lost his throne to his uncle and died 59 years before. The long-neglected mound only became the royal tomb Jangneung in 1698.
    ja:
      title: 端宗の墓で祭祀
      summary: 中宗は側近を寧越に遣わし、叔父に王位を奪われて59年前に亡くなった端宗の墓で祭祀を行わせました。長く放置されていたこの墓が荘陵という王陵になったのは、1698年のことです。
    zh-Hans:
      title: 祭祀端宗墓
      summary: 中宗派承旨前往宁越，祭祀被叔父夺去王位、已去世五十九年的端宗。这座长期荒废的坟墓直到1698年才升格为王陵，称为庄陵。
    es:
      title: Ofrendas en la tumba de un rey niño
      summary: El rey Jungjong envió a un secretario a Yeongwol para honrar la sepultura de Danjong, destronado por su tío y muerto 59 años antes. El túmulo, largo tiempo abandonado, no se convirtió en la tumba real Jangneung hasta 1698.
    pt:
      title: Oferendas no túmulo de um rei menino
      summary: O rei Jungjong enviou um secretário a Yeongwol para homenagear a sepultura de Danjong, destronado pelo tio e morto 59 anos antes. O túmulo, por muito tempo abandonado, só se tornou a tumba real Jangneung em 1698.
    vi:
      title: Tế lễ bên mộ vua Danjong
      summary: Vua Jungjong cử cận thần đến Yeongwol tế mộ Danjong, vị vua bị chú cướp ngôi và mất trước đó 59 năm. Ngôi mộ bị bỏ hoang lâu ngày này mãi đến năm 1698 mới trở thành lăng vua Jangneung.
    th:
      title: พิธีเซ่นไหว้ที่สุสานพระเจ้าทันจง
      summary: พระเจ้าชุงจงส่งราชเลขาธิการไปยองวอลเพื่อเซ่นไหว้หลุมพระศพของพระเจ้าทันจง ผู้ถูกพระปิตุลาชิงบัลลังก์และสิ้นพระชนม์เมื่อ 59 ปีก่อน เนินดินที่ถูกทิ้งร้างมานานนี้เพิ่งได้เป็นสุสานหลวงชางนึงใน ค.ศ. 1698
    id:
      title: Persembahan di makam raja belia
      summary: Raja Jungjong mengutus sekretarisnya ke Yeongwol untuk memberi persembahan di kubur Danjong, yang digulingkan pamannya dan wafat 59 tahun sebelumnya. Gundukan yang lama terbengkalai itu baru menjadi makam kerajaan Jangneung pada 1698.
