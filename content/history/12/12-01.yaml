- id: 1698-danjong-restoration
  year: 1698
  calendar: gregorian
  lunarDate: { year: 1698, month: 10, day: 29 }
  placeIds: [tour-125794]
  source:
    dataset: annals
    reference: wsa_12410029_001
  texts:
    ko:
      title: 단종의 복위 절차를 논하다
      summary: 숙종이 대신들을 불러, 노산군으로 강등된 채 숨진 지 241년이 된 어린 임금의 복위 절차를 의논했습니다. 며칠 뒤 그는 단종이 되었고, 영월의 무덤은 장릉으로 높여졌습니다.
    en:
      title: A deposed king is to be restored
      summary: King Sukjong met his ministers to plan the rehabilitation of a boy ruler who had died in disgrace 241 years earlier. Within days he was named King Danjong, and his grave in Yeongwol became the royal tomb Jangneung.
    ja:
      title: 端宗の復位を協議
      summary: 粛宗が大臣を集め、位を奪われたまま241年前に亡くなった少年王の復位の手続きを協議しました。数日後に端宗の廟号が贈られ、寧越の墓は荘陵となりました。
    zh-Hans:
      title: 商议端宗复位
      summary: 肃宗召见大臣，商议为241年前含冤而死的少年国王复位的礼节。几天后他被追尊为端宗，宁越的坟墓升格为庄陵。
    es:
      title: Se rehabilita a un rey depuesto
      summary: El rey Sukjong planeó con sus ministros rehabilitar a un rey niño muerto en desgracia 241 años antes. Días después recibió el nombre de Danjong, y su sepultura de Yeongwol pasó a ser la tumba real Jangneung.
    pt:
      title: Um rei deposto é reabilitado
      summary: O rei Sukjong planejou com os ministros reabilitar um rei menino morto em desgraça 241 anos antes. Dias depois, ele recebeu o nome Danjong, e sua sepultura em Yeongwol virou o túmulo real Jangneung.
    vi:
      title: Bàn việc phục vị cho Danjong
      summary: Vua Sukjong cùng các đại thần bàn việc phục vị cho vị vua trẻ chết oan 241 năm trước. Ít ngày sau, ông được tôn là Danjong và mộ ở Yeongwol thành lăng Jangneung.
    th:
      title: หารือคืนพระยศพระเจ้าทันจง
      summary: พระเจ้าซุกจงหารือกับเสนาบดีเรื่องคืนพระยศแก่ยุวกษัตริย์ที่สิ้นอย่างไร้เกียรติเมื่อ 241 ปีก่อน ไม่กี่วันต่อมาจึงถวายพระนามทันจง และยกหลุมศพที่ยองวอลเป็นสุสานหลวงชังนึง
    id:
      title: Nama raja yang digulingkan dipulihkan
      summary: Raja Sukjong dan para menteri merancang pemulihan raja belia yang wafat terhina 241 tahun sebelumnya. Beberapa hari kemudian ia digelari Danjong, dan kuburnya di Yeongwol menjadi makam kerajaan Jangneung.
