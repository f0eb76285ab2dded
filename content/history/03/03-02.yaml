- id: 1998-upo-ramsar-listing
  year: 1998
  calendar: gregorian
  isDesignation: true
  placeIds: [tour-126737]
  source:
    dataset: tourapi
    reference: '126737'
  texts:
    ko:
      title: 우포늪, 람사르 습지가 되다
      summary: 한국에서 가장 큰 자연 내륙 습지인 창녕 우포늪이 람사르 협약의 보호 습지로 등록되었습니다. 한때 농지로 메워질 뻔한 이 늪은 철새의 쉼터이자 복원된 따오기의 보금자리가 되었습니다.
    en:
      title: Upo Wetland joins the Ramsar list
      summary: Upo in Changnyeong, South Korea's largest natural inland wetland, was registered under the Ramsar Convention. Once at risk of being filled in for farmland, it now shelters migrating birds and the crested ibises that have been brought back to the wild.
    ja:
      title: 牛浦沼がラムサール条約湿地に
      summary: 韓国最大の自然の内陸湿地、昌寧の牛浦沼がラムサール条約に登録されました。かつて農地として埋め立てられかけた沼は、いま渡り鳥と野生復帰したトキのすみかです。
    zh-Hans:
      title: 牛浦沼列入国际重要湿地
      summary: 韩国最大的天然内陆湿地昌宁牛浦沼被列入《拉姆萨尔公约》名录。这片曾险些被填为农田的沼泽，如今是候鸟和野化放归的朱鹮的家园。
    es:
      title: Upo entra en la lista Ramsar
      summary: Upo, en Changnyeong, el mayor humedal interior natural de Corea del Sur, quedó inscrito en el Convenio de Ramsar. Estuvo a punto de rellenarse para cultivos y hoy acoge aves migratorias e ibis nipones reintroducidos.
    pt:
      title: Upo entra na lista Ramsar
      summary: Upo, em Changnyeong, a maior área úmida natural do interior da Coreia do Sul, foi inscrita na Convenção de Ramsar. Quase aterrada para virar lavoura, hoje abriga aves migratórias e íbis-do-japão devolvidos à natureza.
    vi:
      title: Đầm Upo vào danh sách Ramsar
      summary: Upo ở Changnyeong, vùng đất ngập nước nội địa tự nhiên lớn nhất Hàn Quốc, được ghi danh theo Công ước Ramsar. Từng suýt bị lấp làm ruộng, đầm nay che chở chim di cư và loài cò quăm mào được thả về tự nhiên.
    th:
      title: บึงอูโพขึ้นทะเบียนแรมซาร์
      summary: อูโพในชางนยอง พื้นที่ชุ่มน้ำธรรมชาติในแผ่นดินที่ใหญ่ที่สุดของเกาหลีใต้ ได้ขึ้นทะเบียนตามอนุสัญญาแรมซาร์ บึงที่เคยเกือบถูกถมเป็นไร่นานี้ปัจจุบันเป็นที่พักของนกอพยพและนกช้อนหอยหงอนที่ปล่อยคืนสู่ธรรมชาติ
    id:
      title: Rawa Upo masuk daftar Ramsar
      summary: Upo di Changnyeong, lahan basah pedalaman alami terbesar di Korea Selatan, didaftarkan dalam Konvensi Ramsar. Rawa yang nyaris diuruk menjadi ladang ini kini menaungi burung migran dan ibis jambul yang dilepasliarkan kembali.
