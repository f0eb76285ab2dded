- id: 1975-eight-executed-at-seodaemun
  year: 1975
  calendar: gregorian
  placeIds: [tour-130152]
  source:
    dataset: kowiki-article
    reference: 민청학련 사건
  texts:
    ko:
      title: 인혁당 재건위 사건 사형 집행
      summary: 유신 체제 아래 지하 정당을 만들었다는 혐의를 쓴 여덟 명이 대법원 판결 하루도 지나지 않아 지금의 서대문형무소에서 처형되었습니다. 2007년 재심 법원은 고문으로 받아 낸 자백을 배척하고 모두에게 무죄를 선고했습니다.
    en:
      title: Eight executions, later ruled wrongful
      summary: Eight men accused by the Park Chung-hee government of forming an underground revolutionary party were executed at Seodaemun, less than a day after their appeal failed. A retrial in 2007 rejected confessions obtained under torture and acquitted them all.
    ja:
      title: 人民革命党事件の死刑執行
      summary: 朴正熙政権下で地下政党をつくったとされた8人が、上告棄却から一日もたたずに西大門の拘置所で処刑されました。2007年の再審は拷問による自白を退け、全員に無罪を言い渡しました。
    zh-Hans:
      title: 人民革命党案八人被处决
      summary: 被朴正熙政府指控组建地下革命政党的八人，在上诉被驳回后不到一天便在西大门被处决。2007年的再审排除了刑讯所得的口供，宣告他们全部无罪。
    es:
      title: Ocho ejecuciones luego declaradas injustas
      summary: Ocho hombres acusados por el Gobierno de Park Chung-hee de formar un partido revolucionario clandestino fueron ejecutados en Seodaemun, menos de un día después de perder su recurso. En 2007, un nuevo juicio descartó las confesiones bajo tortura y los absolvió.
    pt:
      title: Oito execuções depois julgadas injustas
      summary: Oito homens acusados pelo governo de Park Chung-hee de formar um partido revolucionário clandestino foram executados em Seodaemun, menos de um dia após perderem o recurso. Em 2007, um novo julgamento descartou as confissões sob tortura e absolveu todos.
    vi:
      title: Tám án tử hình oan
      summary: Tám người bị chính quyền Park Chung-hee cáo buộc lập đảng cách mạng bí mật bị hành quyết ở Seodaemun chưa đầy một ngày sau khi kháng án bị bác. Phiên tái thẩm năm 2007 gạt bỏ lời khai do tra tấn và tuyên tất cả vô tội.
    th:
      title: การประหารแปดคนที่ภายหลังพ้นผิด
      summary: ชายแปดคนที่รัฐบาลพัคจองฮีกล่าวหาว่าตั้งพรรคปฏิวัติใต้ดินถูกประหารที่ซอแดมุน หลังแพ้ฎีกาไม่ถึงหนึ่งวัน การรื้อฟื้นคดีใน ค.ศ. 2007 ไม่รับคำสารภาพที่ได้จากการทรมานและตัดสินว่าทุกคนบริสุทธิ์
    id:
      title: Delapan eksekusi yang kelak dinyatakan keliru
      summary: Delapan pria yang dituduh pemerintah Park Chung-hee membentuk partai revolusioner bawah tanah dieksekusi di Seodaemun, kurang dari sehari setelah kasasi ditolak. Sidang ulang pada 2007 menolak pengakuan hasil penyiksaan dan menyatakan semuanya tidak bersalah.
