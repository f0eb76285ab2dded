- id: 1901-jemulpo-club-opens
  year: 1901
  calendar: gregorian
  placeIds: [tour-947611]
  source:
    dataset: kowiki-article
    reference: 구제물포구락부
  texts:
    ko:
      title: 제물포구락부 개관
      summary: 인천에 살던 외국 상인과 외교관의 사교장인 제물포구락부가 러시아 건축가 사바틴이 설계한 새 건물에서 문을 열었습니다. 이 2층 벽돌집은 지금도 개항장 거리 위 언덕에서 항구를 내려다봅니다.
    en:
      title: The Jemulpo Club opens
      summary: The social club of Incheon's foreign merchants and diplomats opened in a new building designed by the Russian architect Sabatin. The two-storey brick clubhouse still looks out towards the harbour from the slope above the streets of the open port.
    ja:
      title: 済物浦倶楽部が開館
      summary: 仁川に住む外国の商人や外交官の社交場、済物浦倶楽部が、ロシア人建築家サバチン設計の新しい建物で開館しました。れんが造りの二階建ては、いまも開港場の坂の上から港を見下ろしています。
    zh-Hans:
      title: 济物浦俱乐部开馆
      summary: 仁川外国商人和外交官的社交场所济物浦俱乐部，在俄国建筑师萨巴京设计的新楼里开张。这座两层砖楼至今仍在开港场街区的山坡上俯瞰港口。
    es:
      title: Abre el Club de Jemulpo
      summary: El club social de los comerciantes y diplomáticos extranjeros de Incheon abrió en un edificio nuevo del arquitecto ruso Sabatin. La casa de ladrillo de dos plantas aún mira a los muelles desde la ladera del barrio del puerto abierto.
    pt:
      title: Abre o Clube de Jemulpo
      summary: O clube social dos comerciantes e diplomatas estrangeiros de Incheon abriu num prédio novo do arquiteto russo Sabatin. O sobrado de tijolos ainda contempla o cais da encosta acima das ruas do porto aberto.
    vi:
      title: Câu lạc bộ Jemulpo khai trương
      summary: Câu lạc bộ của thương nhân và nhà ngoại giao nước ngoài ở Incheon khai trương trong tòa nhà mới do kiến trúc sư Nga Sabatin thiết kế. Ngôi nhà gạch hai tầng vẫn nhìn ra bến cảng từ sườn đồi phía trên khu phố cảng mở.
    th:
      title: สโมสรเชมุลโพเปิดทำการ
      summary: สโมสรของพ่อค้าและนักการทูตต่างชาติในอินชอนเปิดในอาคารใหม่ที่ซาบาติน สถาปนิกชาวรัสเซียออกแบบ อาคารอิฐสองชั้นยังมองลงไปยังท่าเรือจากเนินเหนือย่านท่าเรือเปิด
    id:
      title: Klub Jemulpo dibuka
      summary: Klub pergaulan pedagang dan diplomat asing di Incheon dibuka di gedung baru rancangan arsitek Rusia Sabatin. Bangunan bata dua lantai itu masih menghadap pelabuhan dari lereng di atas kawasan pelabuhan terbuka.
