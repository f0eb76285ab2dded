- id: 1536-bells-for-the-city-gates
  year: 1536
  calendar: gregorian
  lunarDate: { year: 1536, month: 4, day: 9 }
  placeIds: [tour-126514, tour-128162]
  source:
    dataset: annals
    reference: wka_13104009_002
  texts:
    ko:
      title: 성문에 종을 달자는 건의
      summary: 대신 김안로가 도성의 동대문인 흥인지문과 남대문인 숭례문에도 종을 달자고 중종에게 건의했습니다. 종소리에 맞춰 새벽에 문을 열고 밤에 통행을 막던 한양에서 종은 온 도시의 시계였습니다.
    en:
      title: Bells proposed for the city gates
      summary: The minister Kim An-ro proposed to King Jungjong that bells be hung at Heunginjimun and Sungnyemun, the great east and south gates. Bells were old Seoul's public clock, sounding the opening of the gates at dawn and the curfew at night.
    ja:
      title: 城門に鐘を掛ける提案
      summary: 大臣の金安老が、都の東の興仁之門と南の崇礼門にも鐘を掛けるよう中宗に提案しました。夜明けの開門と夜の通行禁止を告げる鐘は、当時の都全体の時計でした。
    zh-Hans:
      title: 建议在城门悬钟
      summary: 大臣金安老向中宗建议，在东大门兴仁之门和南大门崇礼门也悬挂大钟。钟声宣告清晨开门、夜间宵禁，是当时整座都城的时钟。
    es:
      title: Campanas para las puertas de la ciudad
      summary: El ministro Kim An-ro propuso al rey Jungjong colgar campanas en Heunginjimun y Sungnyemun, las grandes puertas del este y del sur. Las campanas eran el reloj público de la vieja Seúl y anunciaban la apertura al alba y el toque de queda.
    pt:
      title: Sinos para os portões da cidade
      summary: O ministro Kim An-ro propôs ao rei Jungjong pendurar sinos em Heunginjimun e Sungnyemun, os grandes portões leste e sul. Os sinos eram o relógio público da velha Seul e anunciavam a abertura ao amanhecer e o toque de recolher.
    vi:
      title: Đề xuất treo chuông ở cổng thành
      summary: Đại thần Kim An-ro tâu vua Jungjong cho treo chuông ở Heunginjimun và Sungnyemun, hai cổng lớn phía đông và nam. Chuông là chiếc đồng hồ chung của Seoul xưa, báo mở cổng lúc rạng sáng và giới nghiêm ban đêm.
    th:
      title: ข้อเสนอให้แขวนระฆังที่ประตูเมือง
      summary: เสนาบดีคิมอันโนทูลเสนอพระเจ้าชุงจงให้แขวนระฆังที่ฮึงอินจีมุนและซุงนเยมุน ประตูใหญ่ทิศตะวันออกและทิศใต้ ระฆังคือนาฬิกาสาธารณะของโซลในอดีต ใช้บอกเวลาเปิดประตูยามรุ่งและห้ามสัญจรยามค่ำ
    id:
      title: Usul memasang lonceng di gerbang kota
      summary: Menteri Kim An-ro mengusulkan kepada Raja Jungjong agar lonceng digantung di Heunginjimun dan Sungnyemun, gerbang besar timur dan selatan. Lonceng adalah jam umum Seoul lama, penanda pembukaan gerbang saat fajar dan jam malam.
