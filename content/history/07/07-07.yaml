- id: 1674-queen-inseon-buried
  year: 1674
  calendar: gregorian
  lunarDate: { year: 1674, month: 6, day: 4 }
  placeIds: [tour-125573]
  source:
    dataset: annals
    reference: wrb_11506004_001
  texts:
    ko:
      title: 인선왕후, 여주에 묻히다
      summary: 청나라에서 남편 효종과 볼모 생활을 함께한 인선왕후가 여주의 효종 능역에 묻혔습니다. 두 봉분은 풍수에 따라 좌우가 아닌 한 언덕의 위아래에 놓였습니다.
    en:
      title: Queen Inseon is buried in Yeoju
      summary: Queen Inseon, who had shared King Hyojong's years as a hostage in Qing China, was buried at his tomb in Yeoju. Following geomancy, their mounds lie one above the other instead of side by side.
    ja:
      title: 仁宣王后、驪州に葬られる
      summary: 清で夫の孝宗と人質生活をともにした仁宣王后が、驪州にある孝宗の陵に葬られました。二つの墳丘は風水に従い、左右ではなく同じ丘の上下に置かれています。
    zh-Hans:
      title: 仁宣王后安葬骊州
      summary: 曾随孝宗在清朝为质的仁宣王后葬入骊州的孝宗陵园。依照风水，两座坟丘没有左右并列，而是一上一下排在同一道山冈上。
    es:
      title: Entierro de la reina Inseon en Yeoju
      summary: La reina Inseon, que acompañó al rey Hyojong como rehén en la China Qing, fue enterrada junto a él en Yeoju. Por geomancia, sus túmulos están uno sobre otro en la ladera y no lado a lado.
    pt:
      title: A rainha Inseon é sepultada em Yeoju
      summary: A rainha Inseon, que acompanhou o rei Hyojong como refém na China Qing, foi sepultada junto dele em Yeoju. Por geomancia, os túmulos ficam um acima do outro na encosta, e não lado a lado.
    vi:
      title: An táng vương hậu Inseon ở Yeoju
      summary: Vương hậu Inseon, người từng cùng vua Hyojong làm con tin ở nhà Thanh, được an táng tại lăng của ông ở Yeoju. Theo phong thủy, hai nấm mộ nằm trên dưới một sườn đồi thay vì cạnh nhau.
    th:
      title: ฝังพระศพพระมเหสีอินซอนที่ยอจู
      summary: พระมเหสีอินซอน ผู้เคยเป็นตัวประกันในจีนสมัยชิงร่วมกับพระเจ้าฮโยจง ได้รับการฝังในสุสานของพระองค์ที่ยอจู เนินทั้งสองเรียงบนล่างตามหลักฮวงจุ้ยแทนที่จะอยู่เคียงกัน
    id:
      title: Ratu Inseon dimakamkan di Yeoju
      summary: Ratu Inseon, yang mendampingi Raja Hyojong sebagai sandera di Tiongkok Qing, dimakamkan di kompleks makamnya di Yeoju. Mengikuti fengsui, kedua gundukan tersusun atas bawah, bukan berdampingan.
