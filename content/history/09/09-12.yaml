- id: 1441-rain-gauge-proposed
  year: 1441
  calendar: gregorian
  lunarDate: { year: 1441, month: 8, day: 18 }
  placeIds: [tour-125573]
  source:
    dataset: annals
    reference: wda_12308018_004
  texts:
    ko:
      title: 측우기 설치를 건의하다
      summary: 호조가 규격을 맞춘 그릇으로 서울과 각 고을의 빗물을 재자고 세종에게 건의했습니다. 전국 강우 관측의 출발점이 된 측우기의 복원품은 여주 영릉에서 볼 수 있습니다.
    en:
      title: A standard rain gauge is proposed
      summary: The finance ministry asked King Sejong to have rainfall measured in vessels of one size in the capital and every district. A replica of the gauge, which began a nationwide record, stands at his tomb in Yeoju.
    ja:
      title: 測雨器の設置を建議
      summary: 戸曹が、同じ規格の器で都と各地の雨量を測るよう世宗に建議しました。全国的な雨量観測の始まりとなった測雨器の復元品は、驪州の英陵で見られます。
    zh-Hans:
      title: 建议设置测雨器
      summary: 户曹向世宗建议，用统一规格的器皿测量京城和各地的雨量。全国降雨观测由此起步，测雨器的复原品陈列在骊州英陵。
    es:
      title: Se propone un pluviómetro común
      summary: El ministerio de hacienda pidió a Sejong medir la lluvia con vasijas iguales en la capital y cada distrito. Una réplica del pluviómetro, origen de un registro nacional, se expone en su tumba de Yeoju.
    pt:
      title: Propõe-se um pluviômetro padrão
      summary: O ministério da fazenda pediu a Sejong que a chuva fosse medida em vasos iguais na capital e em cada distrito. Uma réplica do pluviômetro, origem de um registro nacional, está em seu túmulo em Yeoju.
    vi:
      title: Đề xuất dụng cụ đo mưa chuẩn
      summary: Bộ Hộ xin vua Sejong cho đo mưa bằng bình cùng kích cỡ ở kinh đô và mọi địa phương. Bản sao dụng cụ mở đầu việc quan trắc toàn quốc ấy được bày tại lăng ông ở Yeoju.
    th:
      title: เสนอใช้เครื่องวัดน้ำฝนมาตรฐาน
      summary: กระทรวงการคลังทูลพระเจ้าเซจงให้วัดน้ำฝนด้วยภาชนะขนาดเดียวกันทั้งในเมืองหลวงและหัวเมือง แบบจำลองของเครื่องมือที่เริ่มการบันทึกทั่วประเทศนี้ตั้งอยู่ที่สุสานของพระองค์ในยอจู
    id:
      title: Penakar hujan baku diusulkan
      summary: Kementerian keuangan mengusulkan kepada Sejong agar hujan diukur dengan bejana seragam di ibu kota dan setiap daerah. Replika alat yang mengawali pencatatan nasional itu ada di makamnya di Yeoju.
- id: 2016-gyeongju-earthquake
  year: 2016
  calendar: gregorian
  placeIds: [tour-126207]
  source:
    dataset: kowiki-day-page
    reference: '09-12'
  texts:
    ko:
      title: 경주 지진
      summary: 국내 계기 관측 사상 가장 큰 규모 5.8의 지진이 경주를 흔들어 수많은 기와지붕이 부서졌습니다. 첨성대는 조금 더 기울었지만 무너지지 않았습니다.
    en:
      title: An earthquake strikes Gyeongju
      summary: A magnitude 5.8 earthquake, the strongest measured in South Korea, shook Gyeongju and broke tiled roofs across the old capital. The seventh-century Cheomseongdae Observatory tilted slightly further but stayed standing.
    ja:
      title: 慶州地震
      summary: 韓国の観測史上最大となるマグニチュード5.8の地震が古都の慶州を襲い、多くの瓦屋根が壊れました。7世紀の天文台である瞻星台はわずかに傾きを増しましたが、倒れませんでした。
    zh-Hans:
      title: 庆州地震
      summary: 韩国有观测记录以来最强的5.8级地震袭击古都庆州，许多瓦顶受损。建于7世纪的瞻星台略微加重了倾斜，但依然屹立。
    es:
      title: Terremoto en Gyeongju
      summary: Un sismo de magnitud 5,8, el mayor medido en Corea del Sur, sacudió Gyeongju y rompió tejados por toda la antigua capital. El observatorio Cheomseongdae, del siglo séptimo, se inclinó un poco más, pero siguió en pie.
    pt:
      title: Terremoto em Gyeongju
      summary: Um tremor de magnitude 5,8, o maior já medido na Coreia do Sul, sacudiu Gyeongju e quebrou telhados por toda a antiga capital. O observatório Cheomseongdae, do século sétimo, inclinou-se um pouco mais, mas ficou de pé.
    vi:
      title: Động đất ở Gyeongju
      summary: Trận động đất 5,8 độ, mạnh nhất từng đo được ở Hàn Quốc, làm vỡ nhiều mái ngói khắp cố đô Gyeongju. Đài thiên văn Cheomseongdae có từ thế kỷ 7 nghiêng thêm chút ít nhưng vẫn đứng vững.
    th:
      title: แผ่นดินไหวคยองจู
      summary: แผ่นดินไหวขนาด 5.8 ซึ่งแรงที่สุดที่เคยวัดได้ในเกาหลีใต้ ทำให้หลังคากระเบื้องทั่วเมืองหลวงเก่าคยองจูเสียหาย หอดูดาวชอมซองแดจากคริสต์ศตวรรษที่ 7 เอียงเพิ่มเล็กน้อยแต่ไม่พัง
    id:
      title: Gempa melanda Gyeongju
      summary: Gempa bermagnitudo 5,8, terkuat yang pernah terukur di Korea Selatan, merusak atap genting di seluruh ibu kota lama Gyeongju. Observatorium Cheomseongdae dari abad ketujuh sedikit bertambah miring tetapi tetap berdiri.
