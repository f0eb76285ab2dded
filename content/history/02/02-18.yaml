- id: 1434-new-year-banquet
  year: 1434
  calendar: gregorian
  lunarDate: { year: 1434, month: 1, day: 1 }
  placeIds: [tour-126508]
  source:
    dataset: annals
    reference: wda_11601001_002
  texts:
    ko:
      title: 세종의 새해 잔치
      summary: 음력 설날을 맞아 세종이 경복궁 근정전에서 신하들에게 회례연을 베풀었습니다. 임금과 신하의 화합을 다지는 이 잔치는 그 무렵 세종이 박연과 함께 정비한 궁중 음악을 선보이는 자리이기도 했습니다.
    en:
      title: King Sejong's New Year banquet
      summary: On lunar New Year's Day, King Sejong gave a banquet for his officials at the throne hall of Gyeongbokgung Palace. Such feasts renewed the bond between ruler and ministers and were a stage for the court music he was reforming with Bak Yeon.
    ja:
      title: 世宗の新年の宴
      summary: 旧暦の元日、世宗は景福宮の勤政殿で臣下のために会礼宴を開きました。君臣の和を確かめるこの宴は、世宗が朴堧とともに整えていた宮廷音楽を披露する場でもありました。
    zh-Hans:
      title: 世宗的新年宴会
      summary: 农历正月初一，世宗在景福宫勤政殿为群臣举行会礼宴。这类宴会既增进君臣情谊，也是展示世宗与朴堧共同整理的宫廷音乐的舞台。
    es:
      title: El banquete de Año Nuevo de Sejong
      summary: El día del Año Nuevo lunar, el rey Sejong ofreció un banquete a sus funcionarios en el salón del trono de Gyeongbokgung. Estas fiestas renovaban el vínculo entre soberano y ministros y lucían la música cortesana que él reformaba con Bak Yeon.
    pt:
      title: O banquete de Ano-Novo de Sejong
      summary: No Ano-Novo lunar, o rei Sejong ofereceu um banquete a seus oficiais na sala do trono de Gyeongbokgung. Essas festas renovavam o laço entre soberano e ministros e exibiam a música da corte que ele reformava com Bak Yeon.
    vi:
      title: Yến tiệc đầu năm của vua Sejong
      summary: Vào mùng một Tết, vua Sejong mở tiệc đãi quần thần tại chính điện Gyeongbokgung. Những buổi yến như thế thắt chặt nghĩa vua tôi và là dịp trình diễn nhạc cung đình mà ông đang chỉnh đốn cùng Bak Yeon.
    th:
      title: งานเลี้ยงปีใหม่ของพระเจ้าเซจง
      summary: ในวันขึ้นปีใหม่ตามจันทรคติ พระเจ้าเซจงพระราชทานเลี้ยงเหล่าขุนนางที่ท้องพระโรงพระราชวังคยองบกกุง งานเช่นนี้กระชับสัมพันธ์ระหว่างกษัตริย์กับขุนนาง และเป็นเวทีของดนตรีราชสำนักที่ทรงปรับปรุงร่วมกับพักยอน
    id:
      title: Jamuan Tahun Baru Raja Sejong
      summary: Pada Tahun Baru lunar, Raja Sejong menjamu para pejabatnya di balairung Istana Gyeongbokgung. Jamuan semacam ini mempererat ikatan raja dan menteri sekaligus menjadi panggung musik istana yang sedang ia perbarui bersama Bak Yeon.
