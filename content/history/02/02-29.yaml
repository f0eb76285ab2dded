- id: 1968-mapo-bridge-begun
  year: 1968
  calendar: gregorian
  placeIds: [tour-1059479]
  source:
    dataset: kowiki-article
    reference: 마포대교
  texts:
    ko:
      title: 마포대교 착공
      summary: 비행장이 있던 모래섬 여의도를 개발하기 위해 도심과 섬을 잇는 다리 공사가 시작되었습니다. 1970년 서울대교라는 이름으로 개통한 이 다리 남쪽 끝 아래로 지금은 여의도한강공원이 펼쳐집니다.
    en:
      title: Work starts on Mapo Bridge
      summary: Construction began on a bridge from central Seoul to Yeouido, then a sandy island with an airfield that the city meant to develop. Opened in 1970 as Seoul Bridge, it now comes ashore amid the lawns of Yeouido Hangang Park.
    ja:
      title: 麻浦大橋が着工
      summary: 飛行場のある砂の島だった汝矣島を開発するため、都心と島を結ぶ橋の工事が始まりました。1970年にソウル大橋の名で開通したこの橋のたもとには、いま汝矣島漢江公園が広がっています。
    zh-Hans:
      title: 麻浦大桥动工
      summary: 为开发当时还是沙洲和机场的汝矣岛，连接市区与该岛的大桥开工。它于1970年以首尔大桥之名通车，如今桥南端的下方便是汝矣岛汉江公园。
    es:
      title: Empieza el puente de Mapo
      summary: Comenzó la construcción de un puente entre el centro de Seúl y Yeouido, entonces un arenal con aeródromo que la ciudad quería urbanizar. Abierto en 1970 como puente de Seúl, hoy desemboca entre las praderas del Parque Hangang de Yeouido.
    pt:
      title: Começa a obra da ponte de Mapo
      summary: Começou a construção de uma ponte entre o centro de Seul e Yeouido, então uma ilha de areia com aeródromo que a cidade queria urbanizar. Aberta em 1970 como ponte de Seul, ela hoje chega aos gramados do Parque Hangang de Yeouido.
    vi:
      title: Khởi công cầu Mapo
      summary: Cây cầu nối trung tâm Seoul với Yeouido, khi ấy là đảo cát có sân bay mà thành phố muốn phát triển, được khởi công. Thông xe năm 1970 với tên cầu Seoul, nay cầu đổ xuống giữa những bãi cỏ của Công viên sông Hàn Yeouido.
    th:
      title: เริ่มสร้างสะพานมาโพ
      summary: การสร้างสะพานจากใจกลางโซลไปยออีโด ซึ่งตอนนั้นเป็นเกาะทรายที่มีสนามบินและเมืองต้องการพัฒนา ได้เริ่มขึ้น สะพานเปิดใน ค.ศ. 1970 ในชื่อสะพานโซล และวันนี้เชิงสะพานคือสวนริมแม่น้ำฮันยออีโด
    id:
      title: Jembatan Mapo mulai dibangun
      summary: Pembangunan jembatan dari pusat Seoul ke Yeouido, saat itu pulau pasir berlapangan terbang yang hendak dikembangkan, dimulai. Dibuka pada 1970 sebagai Jembatan Seoul, kini ujungnya berada di tengah hamparan rumput Taman Hangang Yeouido.
