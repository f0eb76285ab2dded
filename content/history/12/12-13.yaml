- id: 1834-death-of-king-sunjo
  year: 1834
  calendar: gregorian
  lunarDate: { year: 1834, month: 11, day: 13 }
  placeIds: [tour-126484]
  source:
    dataset: annals
    reference: wwa_13411013_011
  texts:
    ko:
      title: 순조, 경희궁에서 승하하다
      summary: 외척이 권세를 쥔 서른네 해를 재위한 순조가 경희궁 회상전에서 세상을 떠났습니다. 아들을 먼저 보낸 터라, 닷새 뒤 일곱 살 손자가 이 궁의 숭정문에서 즉위했습니다.
    en:
      title: King Sunjo dies at Gyeonghuigung
      summary: Sunjo died at Gyeonghuigung Palace after a thirty-four-year reign dominated by royal in-laws. His son had died before him, so five days later his seven-year-old grandson was enthroned at the gate of the same palace's throne hall.
    ja:
      title: 純祖、慶熙宮で死去
      summary: 外戚が権勢を振るう中で三十四年在位した純祖が、慶熙宮で亡くなりました。息子に先立たれていたため、五日後に七歳の孫が同じ宮殿の崇政門で即位しました。
    zh-Hans:
      title: 纯祖在庆熙宫去世
      summary: 在外戚专权下在位三十四年的纯祖于庆熙宫去世。因儿子早逝，五天后七岁的孙子在同一宫殿的崇政门即位。
    es:
      title: El rey Sunjo muere en Gyeonghuigung
      summary: Sunjo murió en el Palacio Gyeonghuigung tras treinta y cuatro años de reinado dominados por sus parientes políticos. Fallecido ya su hijo, su nieto de siete años fue entronizado cinco días después en la puerta del salón del trono del mismo palacio.
    pt:
      title: O rei Sunjo morre em Gyeonghuigung
      summary: Sunjo morreu no Palácio Gyeonghuigung após trinta e quatro anos de reinado dominados pela família da rainha. Como o filho já falecera, o neto de sete anos foi entronizado cinco dias depois no portão do salão do trono do mesmo palácio.
    vi:
      title: Vua Sunjo mất ở Gyeonghuigung
      summary: Sunjo mất tại Cung điện Gyeonghuigung sau ba mươi tư năm trị vì dưới sự lấn át của ngoại thích. Vì con trai mất trước, năm ngày sau người cháu bảy tuổi lên ngôi ngay tại cổng chính điện của cung này.
    th:
      title: พระเจ้าซุนโจสวรรคตที่คยองฮีกุง
      summary: พระเจ้าซุนโจสวรรคตที่พระราชวังคยองฮีกุงหลังครองราชย์สามสิบสี่ปีใต้อิทธิพลราชินิกุล เนื่องจากโอรสสิ้นไปก่อน พระนัดดาวัยเจ็ดขวบจึงขึ้นครองราชย์ที่ประตูท้องพระโรงของวังเดียวกันในอีกห้าวันต่อมา
    id:
      title: Raja Sunjo wafat di Gyeonghuigung
      summary: Sunjo wafat di Istana Gyeonghuigung setelah tiga puluh empat tahun bertakhta di bawah dominasi keluarga permaisuri. Karena putranya telah tiada, cucunya yang berusia tujuh tahun dinobatkan lima hari kemudian di gerbang balai takhta istana yang sama.
